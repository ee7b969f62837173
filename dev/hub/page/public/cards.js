import { openEditor, sendControl } from './controls.js';

const timeFormat = new Intl.DateTimeFormat('en', { timeStyle: 'medium' });
const dateFormat = new Intl.DateTimeFormat('en', { dateStyle: 'medium' });
const dateTimeFormat = new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeStyle: 'short' });

const renderedJsonByCard = new WeakMap();

/** Replaces only the cards whose item changed, so that the others keep focus and do not flash. */
export function renderCards(list, items, createCard) {
  for (const [index, item] of items.entries()) {
    const json = JSON.stringify(item);
    const previousCard = list.children[index];
    if (renderedJsonByCard.get(previousCard) === json) continue;

    const card = createCard(item);
    renderedJsonByCard.set(card, json);
    if (previousCard) previousCard.replaceWith(card);
    else list.append(card);
  }
  while (list.children.length > items.length) list.lastElementChild.remove();
}

export function createEntityCard(entity) {
  const card = fillTemplate('#action-card', {
    name: entity.name,
    identifier: entity.entityId,
    value: formatState(entity),
    unit: entity.unit,
    caption: `Changed ${timeFormat.format(entity.changedAt)}`,
    action: 'Edit',
  });
  card.dataset.testid = entity.entityId;
  card.classList.toggle('non-numeric', Number.isNaN(Number(entity.state)));

  const editButton = card.querySelector('button');
  editButton.ariaLabel = `Edit ${entity.entityId}`;
  editButton.addEventListener('click', () => openEditor(entity));
  return card;
}

function formatState({ state, isTimestamp }) {
  const time = isTimestamp ? Date.parse(state) : NaN;
  return Number.isNaN(time) ? state : dateTimeFormat.format(time);
}

export function createDeviceCard({ deviceId, name, model, userName, sensorCount }) {
  const card = fillTemplate('#action-card', {
    name,
    identifier: model,
    value: sensorCount,
    unit: sensorCount === 1 ? 'sensor' : 'sensors',
    caption: `Registered by ${userName}`,
    action: 'Remove',
  });
  card.dataset.testid = 'device';

  const removeButton = card.querySelector('button');
  removeButton.ariaLabel = `Remove ${name}`;
  removeButton.addEventListener('click', () => sendControl('device-removal', { deviceId }));
  return card;
}

export function createStatisticCard(statistic) {
  const { statisticId, name, unit, rowCount, firstRowTime, lastRowTime, recentValues } = statistic;
  const period = rowCount > 0 ? dateFormat.formatRange(firstRowTime, lastRowTime) : null;
  const card = fillTemplate('#statistic-card', {
    name: name ?? statisticId,
    identifier: statisticId,
    value: rowCount.toLocaleString('en'),
    unit: rowCount === 1 ? 'hourly row' : 'hourly rows',
    caption: [period, unit].filter(Boolean).join(' · '),
  });
  card.dataset.testid = statisticId;
  card.querySelector('.bars').append(...createBars(recentValues));
  return card;
}

function createBars(values) {
  const maxValue = Math.max(...values) || 1;
  return values.map((value) => {
    const bar = document.createElement('span');
    bar.style.height = `${(100 * value) / maxValue}%`;
    return bar;
  });
}

function fillTemplate(selector, textByField) {
  const card = document.querySelector(selector).content.firstElementChild.cloneNode(true);
  for (const element of card.querySelectorAll('[data-field]')) {
    element.textContent = textByField[element.dataset.field];
  }
  return card;
}
