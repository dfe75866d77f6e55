import { saveTestEntry } from '../../../test/support/builders';
import { createTestJournal, launchJournal } from '../../../test/support/test-journal';

it('deletes every unreferenced file at startup when they fill several batches', async () => {
  const { journal, device } = await createTestJournal();
  await saveTestEntry(journal, { photoContents: ['photo'] });
  const referencedFileNames = [...device.files.keys()];
  for (let index = 0; index < 450; index += 1) device.files.set(`${index}.jpg`, Uint8Array.of(1));

  await launchJournal(device);

  expect([...device.files.keys()]).toEqual(referencedFileNames);
});
