import type { Page } from '@playwright/test';

const SWIPE_DISTANCE = 130;

/** Drags the card that shows `entityId` to the left. */
export async function swipeCard(page: Page, entityId: string) {
  const entityText = page.getByText(entityId);
  await entityText.hover();
  const box = await entityText.boundingBox();
  if (!box) throw new Error(`No visible card shows ${entityId}`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y, { steps: 10 });
  await page.mouse.up();
}
