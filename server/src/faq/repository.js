export function createFaqRepository(database) {
  const selectItems = database.prepare(`
    SELECT id, question, answer, sort_order AS "order", updated_at AS updatedAt
    FROM faq_items ORDER BY sort_order, id`);

  const selectUpdateTime = database.prepare("SELECT max(updated_at) FROM faq_items").pluck();

  return {
    /** An import that changes anything sets this on every item. Null without items. */
    getUpdateTime: () => selectUpdateTime.get(),
    listItems: () => selectItems.all(),
  };
}
