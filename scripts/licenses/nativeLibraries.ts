/** Code that Gradle, CocoaPods or a prebuilt binary adds to the app, and that no npm licence file covers. */
export interface NativeLibrary {
  name: string;
  /** The licensor, if the licence has no SPDX identifier. */
  spdxId: string;
  /** The copyright line, or the statement that the licence requires. */
  notice: string;
  /** The Maven groups that the entry covers, with their subgroups. A test compares them with the Gradle files. */
  mavenGroups?: string[];
}

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** From React Native's third-party podspecs and its Gradle version catalog. */
const REACT_NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'Boost', spdxId: 'BSL-1.0', notice: 'Copyright the Boost authors.' },
  {
    name: 'double-conversion',
    spdxId: 'BSD-3-Clause',
    notice: 'Copyright 2006-2012 The V8 project authors.',
  },
  { name: 'fast_float', spdxId: 'MIT', notice: 'Copyright (c) 2021 The fast_float authors.' },
  { name: 'fbjni', spdxId: 'Apache-2.0', notice: META, mavenGroups: ['com.facebook.fbjni'] },
  {
    name: 'fmt',
    spdxId: 'MIT',
    notice: 'Copyright (c) 2012-present, Victor Zverovich and {fmt} contributors.',
  },
  { name: 'Folly', spdxId: 'Apache-2.0', notice: META },
  { name: 'Fresco', spdxId: 'MIT', notice: META, mavenGroups: ['com.facebook.fresco'] },
  { name: 'glog', spdxId: 'BSD-3-Clause', notice: 'Copyright (c) 2008, Google Inc. All rights reserved.' },
  { name: 'Hermes', spdxId: 'MIT', notice: META, mavenGroups: ['com.facebook.hermes'] },
  { name: 'Infer annotations', spdxId: 'MIT', notice: META, mavenGroups: ['com.facebook.infer'] },
  {
    name: 'javax.inject',
    spdxId: 'Apache-2.0',
    notice: 'Copyright (C) 2009 The JSR-330 Expert Group.',
    mavenGroups: ['javax.inject'],
  },
  {
    name: 'JSR 305 annotations',
    spdxId: 'Apache-2.0',
    notice: 'Copyright the JSR 305 expert group.',
    mavenGroups: ['com.google.code.findbugs'],
  },
  {
    name: 'OkHttp and Okio',
    spdxId: 'Apache-2.0',
    notice: 'Copyright Square, Inc.',
    mavenGroups: ['com.squareup'],
  },
  {
    name: 'Public Suffix List',
    spdxId: 'MPL-2.0',
    notice:
      'OkHttp contains a compiled copy of the list at https://publicsuffix.org/list/public_suffix_list.dat.',
  },
  {
    name: 'SocketRocket',
    spdxId: 'BSD-3-Clause',
    notice: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  { name: 'SoLoader', spdxId: 'Apache-2.0', notice: META, mavenGroups: ['com.facebook.soloader'] },
  { name: 'Yoga', spdxId: 'MIT', notice: META, mavenGroups: ['com.facebook.yoga'] },
];

/** From the member names of the static libraries in react-native-skia-android and react-native-skia-apple-ios. */
const SKIA_LIBRARIES: NativeLibrary[] = [
  { name: 'Skia', spdxId: 'BSD-3-Clause', notice: 'Copyright (c) 2011 Google Inc. All rights reserved.' },
  {
    name: 'DNG SDK',
    spdxId: 'Adobe',
    notice: 'This product includes DNG technology under license by Adobe.',
  },
  {
    name: 'Expat',
    spdxId: 'MIT',
    notice:
      'Copyright (c) 1998-2000 Thai Open Source Software Center Ltd and Clark Cooper, and the Expat maintainers.',
  },
  {
    name: 'FreeType',
    spdxId: 'FTL',
    notice:
      'Portions of this software are copyright © The FreeType Project (www.freetype.org). All rights reserved.',
  },
  {
    name: 'HarfBuzz',
    spdxId: 'MIT-Modern-Variant',
    notice: 'Copyright © Behdad Esfahbod, Google, Inc., Red Hat, Inc. and the other HarfBuzz authors.',
  },
  { name: 'ICU', spdxId: 'Unicode-3.0', notice: 'Copyright © 2016-2024 Unicode, Inc.' },
  { name: 'libgrapheme', spdxId: 'ISC', notice: 'Copyright 2019-2022 Laslo Hunhold.' },
  {
    name: 'libjpeg-turbo',
    spdxId: 'IJG',
    notice: 'This software is based in part on the work of the Independent JPEG Group.',
  },
  { name: 'libpng', spdxId: 'libpng-2.0', notice: 'Copyright (c) The PNG Reference Library Authors.' },
  { name: 'libwebp', spdxId: 'BSD-3-Clause', notice: 'Copyright (c) 2010, Google Inc. All rights reserved.' },
  { name: 'piex', spdxId: 'Apache-2.0', notice: 'Copyright 2015 Google Inc.' },
  { name: 'Wuffs', spdxId: 'Apache-2.0', notice: 'Copyright 2017 The Wuffs Authors.' },
  { name: 'zlib', spdxId: 'Zlib', notice: 'Copyright (C) Jean-loup Gailly and Mark Adler.' },
];

/** From the Gradle files of the other native modules. */
const ANDROID_LIBRARIES: NativeLibrary[] = [
  {
    name: 'AndroidX',
    spdxId: 'Apache-2.0',
    notice: 'Copyright The Android Open Source Project.',
    mavenGroups: ['androidx'],
  },
  {
    name: 'Apache Commons Lang',
    spdxId: 'Apache-2.0',
    notice:
      'This product includes software developed at The Apache Software Foundation (https://www.apache.org/).',
    mavenGroups: ['org.apache.commons'],
  },
  {
    name: 'Kotlin and its coroutines',
    spdxId: 'Apache-2.0',
    notice: 'Copyright JetBrains s.r.o. and contributors.',
    mavenGroups: ['org.jetbrains'],
  },
  {
    name: 'Material Components',
    spdxId: 'Apache-2.0',
    notice: 'Copyright The Android Open Source Project.',
    mavenGroups: ['com.google.android.material'],
  },
];

/** Source that the Skia, compressor and zeroconf packages copy from other projects. */
const VENDORED_LIBRARIES: NativeLibrary[] = [
  { name: 'AudioKit', spdxId: 'MIT', notice: 'Copyright (c) 2016 Aurelius Prochazka.' },
  {
    name: 'CSS color parser',
    spdxId: 'MIT',
    notice: '(c) Dean McNamee, 2012. C++ port by Mapbox, Konstantin Käfer, 2014-2017.',
  },
  {
    name: 'mDNSResponder',
    spdxId: 'Apache-2.0',
    notice: 'Copyright (c) 2002-2020 Apple Inc. All rights reserved.',
  },
  {
    name: 'mDNSResponder client',
    spdxId: 'BSD-3-Clause',
    notice: 'Copyright (c) 2003-2004, Apple Computer, Inc. All rights reserved.',
  },
  {
    name: 'NextLevel Session Exporter',
    spdxId: 'MIT',
    notice: 'Copyright (c) 2016-present patrick piemonte.',
  },
  { name: 'RxDNSSD', spdxId: 'Apache-2.0', notice: 'Copyright (C) 2022 Andriy Druk.' },
];

export const NATIVE_LIBRARIES = [
  ...REACT_NATIVE_LIBRARIES,
  ...SKIA_LIBRARIES,
  ...ANDROID_LIBRARIES,
  ...VENDORED_LIBRARIES,
];
