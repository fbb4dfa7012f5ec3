/**
 * The libraries that are compiled into the app but are no npm package. Each
 * group names the build files that it was read from; read them again when that
 * dependency changes.
 */
interface NativeLibrary {
  name: string;
  /** An SPDX identifier. */
  license: string;
  /** The copyright lines and acknowledgements that precede the license text. */
  credits: string[];
}

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** From react-native: third-party-podspecs, react_native_pods.rb and ReactAndroid/build.gradle.kts. */
const REACT_NATIVE_LIBRARIES: NativeLibrary[] = [
  {
    name: 'Hermes',
    license: 'MIT',
    credits: [
      META_COPYRIGHT,
      'Includes parts of LLVM, under the Apache License 2.0 with LLVM Exceptions.',
    ],
  },
  {
    name: 'dtoa, in Hermes',
    license: 'dtoa',
    credits: ['Copyright (c) 1991, 2000, 2001 by Lucent Technologies.'],
  },
  { name: 'Yoga', license: 'MIT', credits: [META_COPYRIGHT] },
  { name: 'Fresco', license: 'MIT', credits: [META_COPYRIGHT] },
  {
    name: 'Folly, fbjni and SoLoader',
    license: 'Apache-2.0',
    credits: [META_COPYRIGHT],
  },
  { name: 'Boost', license: 'BSL-1.0', credits: [] },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    credits: ['Copyright 2006-2012, the V8 project authors.'],
  },
  {
    name: 'fast_float',
    license: 'MIT',
    credits: ['Copyright (c) 2021 The fast_float authors'],
  },
  {
    name: 'fmt',
    license: 'MIT',
    credits: [
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    ],
  },
  {
    name: 'glog',
    license: 'BSD-3-Clause',
    credits: ['Copyright (c) 2008, Google Inc.'],
  },
  {
    name: 'SocketRocket',
    license: 'BSD-3-Clause',
    credits: ['Copyright (c) 2016-present, Facebook, Inc.'],
  },
  { name: 'OkHttp and Okio', license: 'Apache-2.0', credits: [] },
];

/** From the podspec and build.gradle of the other dependencies. */
const MODULE_LIBRARIES: NativeLibrary[] = [
  {
    name: 'AndroidX and Material Components',
    license: 'Apache-2.0',
    credits: [
      'Includes AppCompat, CameraX, Core, Fragment, Lifecycle, Room, SQLite and WorkManager, by the Android Open Source Project.',
    ],
  },
  { name: 'Kotlin and its coroutines', license: 'Apache-2.0', credits: [] },
  { name: 'Guava, EventBus and Kermit', license: 'Apache-2.0', credits: [] },
  {
    name: 'Zip4j',
    license: 'Apache-2.0',
    credits: ['Copyright 2019 and onwards Srikanth Reddy Lingala'],
  },
  {
    name: 'SSZipArchive',
    license: 'MIT',
    credits: ['Copyright (c) 2013-2021, ZipArchive'],
  },
  {
    name: 'minizip-ng, in SSZipArchive',
    license: 'Zlib',
    credits: ['Copyright (C) Nathan Moinvaziri'],
  },
];

/** From the member names of the archives in react-native-skia-android and react-native-skia-apple-ios. */
const SKIA_LIBRARIES: NativeLibrary[] = [
  {
    name: 'Skia graphics library',
    license: 'BSD-3-Clause',
    credits: [
      'Copyright (c) 2011 Google Inc.',
      'This product includes DNG technology under license by Adobe Systems Incorporated.',
    ],
  },
  {
    name: 'Expat, in Skia',
    license: 'MIT',
    credits: [
      'Copyright (c) 1998-2000 Thai Open Source Software Center Ltd and Clark Cooper',
      'Copyright (c) Expat maintainers',
    ],
  },
  {
    name: 'FreeType, in Skia',
    license: 'FTL',
    credits: [
      'Portions of this software are copyright © The FreeType Project (www.freetype.org). All rights reserved.',
    ],
  },
  {
    name: 'HarfBuzz, in Skia',
    license: 'MIT-Modern-Variant',
    credits: [
      'Copyright © Google, Inc., Behdad Esfahbod, Red Hat, Inc. and the other holders listed at https://github.com/harfbuzz/harfbuzz/blob/main/COPYING',
    ],
  },
  { name: 'ICU, in Skia', license: 'Unicode-3.0', credits: [] },
  {
    name: 'libgrapheme, in Skia',
    license: 'ISC',
    credits: ['Copyright 2019-2022 Laslo Hunhold'],
  },
  {
    name: 'libjpeg-turbo, in Skia and Fresco',
    license: 'IJG',
    credits: [
      'This software is based in part on the work of the Independent JPEG Group.',
    ],
  },
  {
    name: 'libpng, in Skia',
    license: 'libpng-2.0',
    credits: ['Copyright (c) The PNG Reference Library Authors.'],
  },
  {
    name: 'libwebp, in Skia',
    license: 'BSD-3-Clause',
    credits: ['Copyright (c) 2010, Google Inc.'],
  },
  { name: 'PIEX and Wuffs, in Skia', license: 'Apache-2.0', credits: [] },
  { name: 'zlib, in Skia', license: 'Zlib', credits: [] },
];

/** From cmake/deps.txt, ThirdPartyNotices.txt and the mobile build settings of ONNX Runtime 1.24.3. */
const ONNX_RUNTIME_LIBRARIES: NativeLibrary[] = [
  {
    name: 'ONNX Runtime',
    license: 'MIT',
    credits: [
      'Copyright (c) Microsoft Corporation',
      'Includes nlohmann/json, Copyright (c) 2013-2019 Niels Lohmann, and SafeInt, Copyright (c) 2018 Microsoft.',
      'The notices of all its components are at https://github.com/microsoft/onnxruntime/blob/v1.24.3/ThirdPartyNotices.txt',
    ],
  },
  {
    name: 'Abseil, FlatBuffers, KleidiAI and ONNX',
    license: 'Apache-2.0',
    credits: [],
  },
  {
    name: 'Core ML Tools, Dawn, Protocol Buffers, RE2 and XNNPACK',
    license: 'BSD-3-Clause',
    credits: [
      'Core ML Tools: Copyright (c) 2020, Apple Inc.',
      'Dawn: Copyright 2017-2023 The Dawn & Tint Authors',
      'Protocol Buffers: Copyright 2008 Google Inc.',
      'RE2: Copyright (c) 2009 The RE2 Authors.',
      'XNNPACK: Copyright (c) Facebook, Inc. and its affiliates. Copyright 2019 Google LLC',
    ],
  },
  {
    name: 'cpuinfo',
    license: 'BSD-2-Clause',
    credits: [
      'Copyright (c) 2019 Google LLC',
      'Copyright (c) 2017-2018 Facebook Inc.',
      'Copyright (C) 2012-2017 Georgia Institute of Technology',
      'Copyright (C) 2010-2012 Marat Dukhan',
    ],
  },
  {
    name: 'Eigen',
    license: 'MPL-2.0',
    credits: ['The source code is at https://gitlab.com/libeigen/eigen'],
  },
];

export const NATIVE_LIBRARIES = [
  ...REACT_NATIVE_LIBRARIES,
  ...MODULE_LIBRARIES,
  ...SKIA_LIBRARIES,
  ...ONNX_RUNTIME_LIBRARIES,
];
