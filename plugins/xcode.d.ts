// Expo's config plugins pass a project of the xcode package, which has no type declarations.
declare module 'xcode' {
  export interface XcodeProject {
    addKnownRegion(languageTag: string): void;
    hasFile(filePath: string): { explicitFileType?: string } | false;
  }
}
