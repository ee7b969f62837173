import { createEntityCard, createStatisticCard, renderCards } from './cards.js';
import { renderFaults } from './controls.js';

/** Short enough that a push seems to appear at once. */
const POLL_INTERVAL_MS = 100;

const connectionStatus = document.querySelector('#connection');

function renderSnapshot({ entities, statistics, faults }) {
  const pushedEntities = entities.filter((entity) => entity.isPushed);
  const deviceEntities = entities.filter((entity) => !entity.isPushed);
  renderCards(document.querySelector('#pushed-entities'), pushedEntities, createEntityCard);
  renderCards(document.querySelector('#statistics'), statistics, createStatisticCard);
  renderCards(document.querySelector('#device-entities'), deviceEntities, createEntityCard);
  renderFaults(faults);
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
