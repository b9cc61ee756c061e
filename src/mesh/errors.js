export const createMeshError = (reason, message) => Object.assign(new Error(message), { reason })
