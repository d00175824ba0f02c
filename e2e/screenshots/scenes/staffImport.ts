import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene, SceneContext } from '../Scene';

const VALID_CSV = `Staff list 2026

S.No;Employee Name;Mobile No.;Salary;DOJ;Address
1;Lakshminarayanan Venkatasubramanian;+91 98260-12345;₹15,000;03/04/2024;Indore
2;मोहन लाल;;500/day;;Dewas
3;${DEMO_PEOPLE.ravi.name};;12000;;
4;${DEMO_PEOPLE.meena.name};9826012399;12000;;`;

const INVALID_CSV = `${VALID_CSV}
5;Kavita Rao;9.87654E+09;15.000;;
6;Imran Khan;98260 12345;14000;;`;

async function chooseFile(
  { page, press }: SceneContext,
  label: string,
  csv: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(label)]);

  await fileChooser.setFiles({
    name: 'Staff list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
}

export const scenes: Scene[] = [
  {
    name: 'import',
    loginEmail: DEMO_OWNER.email,
    prepare: ({ ownerClient, business, outlet }) =>
      ownerClient.post(`/businesses/${business.id}/outlets`, {
        ...outlet,
        id: undefined,
        name: 'Rajwada',
      }),
    async run(context) {
      const { capture, press, t, waitForText } = context;
      await press(t('tabs.Staff'));
      await press(t('common.allOutlets'));
      await press('Rajwada');
      await capture('empty-list');

      await press(t('staffImport.open'));
      await capture('choose');

      await chooseFile(context, t('staffImport.chooseFile'), 'Name,Phone\nAsha,9826012345');
      await waitForText(t('staffImport.errors.import_rate_column_missing'));
      await capture('refused');

      await chooseFile(context, t('staffImport.chooseFile'), INVALID_CSV);
      await waitForText(t('staffImport.preview.invalid', { count: 2 }));
      await capture('invalid');

      await chooseFile(context, t('staffImport.chooseAnotherFile'), VALID_CSV);
      await waitForText(t('staffImport.preview.ready', { count: 3 }));
      await capture('namesake', { isFullHeight: true });
      await press(`${t('staffImport.groups.new')} (2)`);
      await capture('ready', { isFullHeight: true });

      await press(t('staffImport.columns.title', { readCount: 4, columnCount: 6 }));
      await capture('columns');
      await press(t('common.close'));

      await press(t('staffImport.preview.submit', { count: 3 }));
      await capture('result');
    },
  },
];
