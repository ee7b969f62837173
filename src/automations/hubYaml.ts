import { dump } from 'js-yaml';

/** Returns `config` as text for one of the hub's YAML editors. */
export function formatHubYaml(config: object): string {
  // With anchors, deleting one card in the editor would break the cards that refer to it.
  return dump(config, { noRefs: true, lineWidth: -1, quoteStyle: 'double' });
}
