import {BOTH, boot, phone} from './boot';

const FILE = {name: 'training.csv', type: 'text/csv', text: 'Überzüge,8 × 20\n'};

const shareFile = file => require('../../src/device/share').shareFile(file);

describe.each(BOTH)('on %s', os => {
  test('a shared file keeps its name and its letters', async () => {
    boot(os);
    await shareFile(FILE);
    expect(phone.shared).toEqual([FILE]);
  });

  test('dismissing the sheet is no error', async () => {
    boot(os, {dismissesShare: true});
    await expect(shareFile(FILE)).resolves.toBeUndefined();
  });
});
