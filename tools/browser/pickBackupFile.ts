import type {BrowserApp} from './openApp';

export async function pickBackupFile(app: BrowserApp, filePath: string): Promise<void> {
  await app.openTab('Settings');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('settings:restore.label')),
  ]);
  await chooser.setFiles(filePath);
}
