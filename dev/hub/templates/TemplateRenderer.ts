import nunjucks from 'nunjucks';

import type { DeviceRegistry } from '../devices/DeviceRegistry';
import type { Entity, EntityStore } from '../EntityStore';
import { formatPythonText } from './pythonValues';

type TemplateFunction = (...parameters: never[]) => unknown;

const FILTERED_LOOP_PATTERN = /\{%(-?)\s*for (\w+) in ((?:(?!%\}).)+?)\s+if\s(.+?)(-?)%\}/gs;
const OUTPUT_PATTERN = /\{\{(-?)(.+?)(-?)\}\}/gs;

// Adds `None`, `True`, `False` and Python's dictionary methods, such as `get`.
nunjucks.installJinjaCompat();

/** Renders the hub's Jinja templates with nunjucks. */
export class TemplateRenderer {
  private readonly environment = new nunjucks.Environment([], { autoescape: false });
  private readonly compiledTemplates = new Map<string, nunjucks.Template>();

  constructor(
    private readonly entityStore: EntityStore,
    deviceRegistry: DeviceRegistry,
  ) {
    const functions: Record<string, TemplateFunction> = {
      states: (entityId: string) => this.getState(entityId),
      state_attr: (entityId: string, name: string) =>
        entityStore.getEntity(entityId)?.attributes[name] ?? null,
      device_entities: (deviceId: string) => {
        const device = deviceRegistry.findDevice(deviceId);
        return device ? deviceRegistry.listEntityIds(device) : [];
      },
      device_id: (entityId: string) =>
        deviceRegistry
          .listDevices()
          .find((device) => deviceRegistry.listEntityIds(device).includes(entityId))?.id ?? null,
      has_value: (entityId: string) =>
        !['unknown', 'unavailable'].includes(this.getState(entityId)),
    };
    for (const [name, templateFunction] of Object.entries(functions)) {
      this.environment.addGlobal(name, templateFunction);
      this.environment.addFilter(name, templateFunction);
    }
    this.environment.addFilter('string', formatPythonText);
    this.environment.addFilter('to_json', serializeJson);
    this.environment.addFilter('tojson', serializeJson);
  }

  /** Throws when `template` has a syntax error or fails while rendering. */
  renderTemplate(template: string, variables: object = {}): string {
    const compiledTemplate =
      this.compiledTemplates.get(template) ??
      nunjucks.compile(translateJinja(template), this.environment);
    this.compiledTemplates.set(template, compiledTemplate);
    return compiledTemplate.render({ states: this.createStatesVariable(), ...variables }).trim();
  }

  private getState(entityId: string): string {
    return this.entityStore.getEntity(entityId)?.state ?? 'unknown';
  }

  /** `states` is a function, a sequence of all entities and a namespace of domains. */
  private createStatesVariable(): object {
    const entities = this.entityStore.listEntities();
    const domains: Record<string, Entity[]> = {};
    for (const entity of entities) {
      const [domain = '', objectId = ''] = entity.entity_id.split('.');
      const domainEntities = (domains[domain] ??= []);
      domainEntities.push(entity);
      Object.assign(domainEntities, { [objectId]: entity });
    }
    return Object.assign((entityId: string) => this.getState(entityId), domains, { entities });
  }
}

/**
 * Rewrites what nunjucks does differently from Jinja: it has no `for ... if`, cannot iterate the
 * function `states`, has no default of `none` for `get`, and prints values as JavaScript does.
 */
function translateJinja(template: string): string {
  return template
    .replace(/(\bfor \w+ in states)(?=[\s|%])/g, '$1.entities')
    .replace(/\.get\(([^(),]+)\)/g, '.get($1, none)')
    .replace(OUTPUT_PATTERN, '{{$1 ($2) | string $3}}')
    .replace(
      FILTERED_LOOP_PATTERN,
      '{%$1 set matches_$2 = [] %}' +
        '{% for $2 in $3 %}{% if $4 %}{% set _ = matches_$2.append($2) %}{% endif %}{% endfor %}' +
        '{% for $2 in matches_$2 $5%}',
    );
}

function serializeJson(value: unknown): string {
  return JSON.stringify(value, (_key, item: unknown) => {
    if (item === undefined) throw new TypeError('Type is not JSON serializable: LoggingUndefined');
    return item;
  });
}
