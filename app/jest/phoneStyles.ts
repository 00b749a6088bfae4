import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Gives classes their styles, as Metro does for a phone. Returns the classes that a phone honours in full. */
export function loadPhoneStyles(): Set<string> {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '-i', 'global.css', '--no-autoprefixer'],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  const compiled = cssToReactNativeRuntime(css.toString(), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  injectData(compiled);
  const rules = Object.entries(compiled.rules ?? {});
  return new Set(rules.filter(([, { warnings }]) => !warnings?.length).map(([name]) => name));
}
