import type { TagRepository } from '@/core/lists/entry-list-repository';

import type { Database } from './database';

// Excluding the few drafts keeps the count inside EntryTagByTag; a join would read every entry.
const SELECT_TAG_NAMES = `
  SELECT Tag.name FROM Tag CROSS JOIN EntryTag ON EntryTag.tagId = Tag.id
  WHERE instr(Tag.name, ?) > 0
    AND EntryTag.entryId NOT IN (SELECT id FROM Entry WHERE status = 'draft')
  GROUP BY Tag.name
  ORDER BY count(*) DESC, Tag.name
  LIMIT ?`;

export function createTagRepository(database: Database): TagRepository {
  return {
    async listTagNames(text, maxCount) {
      // Tag names are stored lower-cased and in NFC.
      const normalizedText = text.toLowerCase().normalize('NFC');
      const rows = await database.runTask((connection) =>
        connection.selectRows<{ name: string }>(SELECT_TAG_NAMES, [normalizedText, maxCount]),
      );
      return rows.map((row) => row.name);
    },
  };
}
