// What the release contains and node_modules does not describe. `files` are licence texts, relative to the project.
// `notice` replaces the copyright notice at the top of those files.
const APACHE_FILE = 'assets/licenses/RobotoSlab.txt'
const GOOGLE_BSD_FILE = 'assets/licenses/Google-BSD.txt'
const QUICK_CRYPTO_DIRECTORY = 'node_modules/react-native-quick-crypto/deps'
const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.'

const underApache = (notice) => ({ license: 'Apache-2.0', notice, files: [APACHE_FILE] })
const underMit = (notice) => ({ license: 'MIT', notice, files: ['node_modules/react-native/LICENSE'] })
const underGoogleBsd = (notice) => ({ license: 'BSD-3-Clause', notice, files: [GOOGLE_BSD_FILE] })
const underGoogleTerms = (url) => ({ license: 'Google APIs Terms', notice: `Copyright Google LLC\n${url}`, files: [] })
const inPublicDomain = (notice) => ({ license: 'Public domain', notice, files: [] })

export const OWN_WORK = { name: 'Cordata', license: 'GPL-3.0-only', files: ['LICENSE'] }

/** Fonts, icons, data, and the libraries that Gradle, CocoaPods and CMake link. */
export const NON_PACKAGE_WORKS = {
  Roboto: { license: 'OFL-1.1', files: ['assets/licenses/Roboto.txt'] },
  'Roboto Slab': underApache('Copyright 2018 The Roboto Slab Project Authors'),
  'Material Design Icons': underApache('Copyright Pictogrammers and Google LLC'),
  'EGM96 geoid': inPublicDomain('Earth Gravitational Model 1996, US National Geospatial-Intelligence Agency (NGA)'),

  // Through react-native.
  Boost: { license: 'BSL-1.0', files: ['assets/licenses/Boost.txt'] },
  'double-conversion': underGoogleBsd('Copyright 2006-2012, the V8 project authors. All rights reserved.'),
  fast_float: underMit('Copyright (c) 2021 The fast_float authors'),
  fbjni: underApache(META_NOTICE),
  fmt: underMit('Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'),
  Folly: underApache(META_NOTICE),
  Fresco: underMit(META_NOTICE),
  glog: underGoogleBsd('Copyright (c) 2008, Google Inc. All rights reserved.'),
  Hermes: underMit(META_NOTICE),
  OkHttp: underApache('Copyright Square, Inc.'),
  Okio: underApache('Copyright Square, Inc.'),
  SocketRocket: {
    license: 'BSD-3-Clause',
    notice: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    files: ['assets/licenses/SocketRocket.txt']
  },
  SoLoader: underApache(META_NOTICE),
  Yoga: underMit(META_NOTICE),

  // Through op-sqlite and react-native-quick-crypto.
  BLAKE3: underApache('Copyright 2019 Jack O’Connor and Samuel Neves'),
  fastpbkdf2: inPublicDomain('Written in 2015 by Joseph Birr-Pixton, and dedicated to the public domain (CC0 1.0)'),
  ncrypto: { license: 'MIT', files: [`${QUICK_CRYPTO_DIRECTORY}/ncrypto/LICENSE`] },
  OpenSSL: underApache('Copyright The OpenSSL Project Authors'),
  simdutf: { license: 'MIT', files: [`${QUICK_CRYPTO_DIRECTORY}/simdutf/LICENSE-MIT`] },
  SQLCipher: { license: 'BSD-3-Clause', files: ['node_modules/@op-engineering/op-sqlite/cpp/sqlcipher/LICENSE.txt'] },
  SQLite: inPublicDomain('The authors of SQLite disclaim copyright to its source code.'),

  // Through react-native-ble-plx.
  MultiplatformBleAdapter: underApache('Copyright Polidea Sp. z o.o.'),
  RxAndroidBle: underApache('Copyright Polidea Sp. z o.o.'),
  RxBluetoothKit: underApache('Copyright Polidea Sp. z o.o.'),
  RxJava: underApache('Copyright RxJava Contributors'),
  RxRelay: underApache('Copyright Netflix, Inc. and Jake Wharton'),
  RxSwift: underMit('Copyright © Shai Mishali, Krunoslav Zaher. All rights reserved.'),

  // Through the other native modules.
  AndroidX: underApache('Copyright The Android Open Source Project'),
  EventBus: underApache('Copyright Markus Junginger, greenrobot'),
  'Google Maps SDK': underGoogleTerms('https://cloud.google.com/maps-platform/terms'),
  'Google Maps Utils': underApache('Copyright Google LLC'),
  'Google ML Kit': underGoogleTerms('https://developers.google.com/ml-kit/terms'),
  'Google Play services': underGoogleTerms('https://developers.google.com/terms'),
  Guava: underApache('Copyright The Guava Authors'),
  Kotlin: underApache('Copyright JetBrains s.r.o. and Kotlin Programming Language contributors'),
  'Material Components for Android': underApache('Copyright The Android Open Source Project')
}

/** Corrections for packages whose licence file or `license` field is missing or incomplete. The first match applies. */
export const PACKAGE_OVERRIDES = [
  [/^(@react-native\/|metro-runtime$)/, underMit(META_NOTICE)],
  [/^react-native-(vision-camera|nitro-image)/, underMit('Copyright (c) 2025 Marc Rousavy')],
  [/^react-native-quick-crypto$/, underMit('Copyright (c) 2021 Margelo GmbH')],
  // Its package.json says MIT, and its LICENSE file is the Apache licence.
  [/^react-native-ble-plx$/, { license: 'Apache-2.0' }],
  [/^@react-native-async-storage\//, underMit(`${META_NOTICE}\nCopyright (c) Krzysztof Borowy`)],
  [/^boolbase$/, { notice: 'Copyright (c) Felix Boehm', files: ['node_modules/inherits/LICENSE'] }],
  [/^@mapbox\/sphericalmercator$/, { license: 'BSD-3-Clause' }],
  [/^@meshtastic\/protobufs$/, { license: 'GPL-3.0-only', notice: 'Copyright Meshtastic LLC and contributors' }],
  [/^@notifee\/react-native$/, underApache('Copyright (c) 2016-present Invertase Limited')],
  [
    /^@bufbuild\/protobuf$/,
    {
      license: 'Apache-2.0 AND BSD-3-Clause',
      notice: 'Copyright 2021-2026 Buf Technologies, Inc.\nCopyright 2008 Google Inc. All rights reserved.',
      files: [APACHE_FILE, GOOGLE_BSD_FILE]
    }
  ]
]

/** Dependencies of runtime packages that run only during the build. Their own dependencies are skipped with them. */
export const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(babel-plugin-.*|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(commander|find-up|plist|pngjs|tinyglobby|ws|yargs)$/
]
