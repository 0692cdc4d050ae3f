// The browser preview applies classes as CSS. On a phone NativeWind translates them, and drops what it cannot.
import {execFileSync} from 'node:child_process';
import {Platform, processColor, Text} from 'react-native';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import {colorScheme, injectData, render, screen, setupAllComponents} from 'react-native-css-interop/test';
import {listClassUsages, listStyledLibraryElements} from '../../test/classUsage';
import {FONT_FAMILIES, THEME_COLORS} from './theme';

/** The components that NativeWind registers. Any other component from a package ignores `className`. */
const STYLED_COMPONENT_NAMES = {
  'react-native': [
    'ActivityIndicator',
    'FlatList',
    'Image',
    'KeyboardAvoidingView',
    'Pressable',
    'ScrollView',
    'Switch',
    'Text',
    'TextInput',
    'View',
  ],
  'react-native-safe-area-context': ['SafeAreaView'],
};

const tailwindArguments = [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'];
const css = execFileSync(process.execPath, tailwindArguments, {
  env: {...process.env, NATIVEWIND_OS: Platform.OS},
  stdio: 'pipe',
});
const styleSheet = cssToReactNativeRuntime(css, {inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-']});
const classUsages = listClassUsages();

function resolveStyle(className) {
  render(<Text className={className}>Sample</Text>);
  return screen.getByText('Sample', {includeHiddenElements: true}).props.style;
}

beforeEach(() => {
  setupAllComponents();
  injectData(styleSheet);
});

test('every class in use has a native rule', () => {
  expect(classUsages.length).toBeGreaterThan(0);
  expect(classUsages.filter(({className}) => !styleSheet.rules[className])).toEqual([]);
});

test('no class in use has a declaration that the native runtime drops', () => {
  expect(classUsages.filter(({className}) => styleSheet.rules[className]?.warnings)).toEqual([]);
});

test('classes are given only to library components that apply them', () => {
  const unstyledElements = listStyledLibraryElements().filter(
    ({moduleName, exportName}) => !STYLED_COMPONENT_NAMES[moduleName]?.includes(exportName),
  );

  expect(unstyledElements).toEqual([]);
});

test.each(['light', 'dark'])('every colour class in use resolves to its %s token', scheme => {
  colorScheme.set(scheme);
  const styleProperties = {bg: 'backgroundColor', text: 'color', border: 'borderColor'};
  const actualColors = {};
  const expectedColors = {};

  for (const [prefix, styleProperty] of Object.entries(styleProperties)) {
    for (const [token, color] of Object.entries(THEME_COLORS[scheme])) {
      const className = `${prefix}-${token}`;
      if (styleSheet.rules[className]) {
        actualColors[className] = processColor(resolveStyle(className)[styleProperty]);
        expectedColors[className] = processColor(color);
      }
    }
  }

  expect(actualColors).toHaveProperty('bg-brand');
  expect(actualColors).toEqual(expectedColors);
});

test('a weight class selects a font file instead of a synthetic weight', () => {
  expect(resolveStyle('font-bold')).toEqual({fontFamily: FONT_FAMILIES.bold});
});
