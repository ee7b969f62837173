import { stringify } from 'yaml';

/** Returns `config` as text for one of the hub's YAML editors. */
export function formatHubYaml(config: object): string {
  return stringify(config, {
    // The hub reads YAML 1.1, in which a plain "No" or "10:30" is not a string.
    version: '1.1',
    // With anchors, deleting one card in the editor would break the cards that refer to it.
    aliasDuplicateObjects: false,
    lineWidth: 0,
  });
}
