const INJECTED_ERROR_PATTERN = /disk is full|is not readable/

/** Wraps `warn` so that it drops what the app logs about injected storage faults, and passes on everything else. */
export const withoutInjectedErrors =
  (warn) =>
  (...args) => {
    if (!args.some((arg) => INJECTED_ERROR_PATTERN.test(arg?.message))) warn(...args)
  }
