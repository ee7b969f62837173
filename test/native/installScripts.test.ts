import { allowScripts } from '../../package.json';
import { packages } from '../../package-lock.json';

// npm 12 skips the install script of every package that allowScripts does not list.
describe('allowScripts', () => {
  it('allows or denies every package that has an install script', () => {
    const undecidedNames = Object.entries(packages)
      .filter(([, entry]) => 'hasInstallScript' in entry)
      .map(([packagePath]) => packagePath.replace(/.*node_modules\//, ''))
      .filter((name) => !(name in allowScripts));

    expect(undecidedNames).toEqual([]);
  });

  it("allows the script that copies Skia's native libraries", () => {
    expect(allowScripts).toMatchObject({ '@shopify/react-native-skia': true });
  });
});
