import { createDeviceCard, createEntityCard, createStatisticCard, renderCards } from './cards.js';
import { renderSettings } from './controls.js';

/** Short enough that a push seems to appear immediately. */
const POLL_INTERVAL_MS = 100;

const connectionStatus = document.querySelector('#connection');

function renderSnapshot({ entities, devices, statistics, settings }) {
  const pushedEntities = entities.filter((entity) => entity.isPushed);
  const otherEntities = entities.filter((entity) => !entity.isPushed);
  renderCards(document.querySelector('#pushed-entities'), pushedEntities, createEntityCard);
  renderCards(document.querySelector('#devices'), devices, createDeviceCard);
  renderCards(document.querySelector('#statistics'), statistics, createStatisticCard);
  renderCards(document.querySelector('#other-entities'), otherEntities, createEntityCard);
  renderSettings(settings);
}

/** Returns null while the hub is stopped. */
async function fetchSnapshotJson() {
  try {
    const response = await fetch('/control/snapshot');
    return await response.text();
  } catch {
    return null;
  }
}

async function pollSnapshot(renderedJson) {
  const json = await fetchSnapshotJson();
  setTimeout(() => pollSnapshot(json), POLL_INTERVAL_MS);
  if (json === renderedJson) return;

  const isLive = json !== null;
  connectionStatus.textContent = isLive ? 'Live' : 'Hub stopped';
  connectionStatus.classList.toggle('live', isLive);
  if (isLive) renderSnapshot(JSON.parse(json));
}

pollSnapshot();
