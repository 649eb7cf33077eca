import type {Deadline} from '@keelmark/core';

/** The in-app link of the screen that shows `deadline` itself. */
export function getDeadlineLink(shipId: string, {kind, itemId, dueDate}: Deadline): string {
  const itemPath = {
    certificate: `certificates/${itemId}`,
    periodical_survey: `surveys/${itemId}`,
    continuous_items: `surveys/${itemId}/items?dueDate=${dueDate}`,
    recommendation: `recommendations/${itemId}`,
  }[kind];
  return `/ships/${shipId}/${itemPath}`;
}
