export function createFaqRepository(database) {
  const selectItems = database.prepare(`
    SELECT id, question, answer, sort_order AS "order", updated_at AS updatedAt
    FROM faq_items ORDER BY sort_order, id`);

  return { listItems: () => selectItems.all() };
}
