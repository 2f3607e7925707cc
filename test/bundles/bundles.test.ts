import { exportBundles } from '@pindocket/dev/nativeBundles';
import { describe, expect, test } from 'vitest';

const HERMES_MAGIC = 'c61fbc03c103191f';

describe.each(await exportBundles())('the $platform production bundle', (bundle) => {
  const { bytecode, sources, fonts } = bundle;

  test('holds only the app, the contract and their libraries', () => {
    const own = sources.filter(
      (source) => /\.tsx?$/.test(source) && !source.includes('node_modules/'),
    );
    expect(own).toContain('/app/src/device/productionAdapters.ts');
    const shipped = /^\/(app\/(src\/|App\.tsx$|index\.ts$)|contract\/src\/)/;
    expect(own.filter((source) => !shipped.test(source) || source.includes('.test.'))).toEqual([]);
  });

  test('holds nothing of the preview or the demo', () => {
    expect(
      sources.filter((source) => /^\/(dev|test)\/|react-native-web|idb-keyval/.test(source)),
    ).toEqual([]);
    expect(bytecode.includes('arbour')).toBe(false);
  });

  test('carries only the fonts in use', () => {
    expect(fonts).toEqual([
      'Ionicons',
      'Poppins_400Regular',
      'Poppins_500Medium',
      'Poppins_600SemiBold',
    ]);
  });

  test("has none of Paper's components that draw Material icons, whose font is left out", () => {
    const drawingThem =
      /react-native-paper\/.*\/(AppbarBackIcon|Checkbox|Chip|DataTable|ListAccordion|RadioButton|Searchbar|Snackbar)/;
    expect(sources.filter((source) => drawingThem.test(source))).toEqual([]);
  });

  test("leaves out Paper's index, which brings every component with it", () => {
    const paper = '/node_modules/react-native-paper/lib/module';
    expect(sources).toContain(`${paper}/core/PaperProvider.js`);
    expect(sources).not.toContain(`${paper}/index.js`);
  });

  test("takes zod through the contract, which leaves out zod's other languages", () => {
    expect(sources.filter((source) => source.includes('/node_modules/zod/'))).toEqual([]);
    expect(bytecode.includes('Invalid input: expected')).toBe(true);
    expect(bytecode.includes('Ongeldige invoer')).toBe(false);
  });

  test('is Hermes bytecode of under 5 MB', () => {
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bytecode.length).toBeLessThan(5_000_000);
  });
});
