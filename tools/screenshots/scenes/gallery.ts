import path from 'node:path';
import type {LessonId} from '@lessons/lessonIds';
import type {BrowserApp} from '../../browser/openApp';
import type {Scene} from '../scene';

const PHOTO_PATH = path.join(__dirname, '../../../dev/samples/photos/stripes.jpg');
const NICKNAME_RECORDS = {settings: {nickname: 'sample-maker', communityRulesAccepted: true}};
const BLOCKS = Object.fromEntries(
  ['sample-moss', 'サンプル毛糸', 'sample-long-nickname'].map((nickname, index) => {
    const blockedAuthorId = `00000000-0000-4000-8000-00000000000${index}`;
    return [blockedAuthorId, {blockedAuthorId, nickname, createdAt: `2026-1${index}-14T12:00:00Z`}];
  }),
);

async function openGallery(app: BrowserApp, lessonId: LessonId = 'knit'): Promise<void> {
  await app.navigate('Gallery', {lessonId});
  await app.page
    .getByText('sample-moss')
    .or(app.page.getByText(app.t('gallery:empty.title')))
    .first()
    .waitFor();
}

/** `override` is a statement over `services`, the app's AppServices. */
async function openGalleryWith(app: BrowserApp, override: string): Promise<void> {
  await app.page.evaluate(`{const {services} = purlscope; ${override}; undefined}`);
  await app.navigate('Gallery', {lessonId: 'knit'});
}

async function openMenu(app: BrowserApp): Promise<void> {
  await openGallery(app);
  await app.page
    .getByLabel(app.t('gallery:menuLabel', {nickname: 'sample-moss'}))
    .first()
    .click();
}

async function openPostPhoto(app: BrowserApp, override = ''): Promise<void> {
  await openGalleryWith(app, override);
  await app.pressButton(app.t('gallery:share'));
}

async function choosePhoto(app: BrowserApp, override?: string): Promise<void> {
  await openPostPhoto(app, override);
  app.page.once('filechooser', chooser => chooser.setFiles(PHOTO_PATH));
  await app.pressButton(app.t('gallery:post.sources.library'));
  await app.page.getByAltText(app.t('gallery:post.preview')).waitFor();
}

async function submitPhoto(app: BrowserApp, override?: string): Promise<void> {
  await choosePhoto(app, override);
  await app.pressButton(app.t('gallery:post.submit'));
}

async function openOwnMenu(app: BrowserApp): Promise<void> {
  await submitPhoto(app);
  await app.pressButton(app.t('gallery:ownMenuLabel'));
}

async function openDeletionDialog(app: BrowserApp): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton(app.t('gallery:deletion.action'));
}

const OFFLINE = `services.networkMonitor.subscribe = listener => (listener(false), () => {});
  services.networkMonitor.refresh = async () => false`;
const SLOW_UPLOAD = `services.galleryApi.withdrawDraft = () => new Promise(() => {});
  services.galleryApi.createPost = (caller, post, options) => new Promise(() => options.onProgress(0.42))`;
const FAILING_UPLOAD = 'services.galleryApi.createPost = () => Promise.reject(Error())';
const HIDDEN_POST = `services.galleryApi.listOwnHiddenPosts = async caller => {
  const [post] = await services.galleryApi.listPosts(caller, 'knit');
  return [{...post, authorId: caller.authorId, nickname: 'sample-maker', status: 'hidden'}];
}`;

export const scenes: Scene[] = [
  {name: 'grid', extraSizes: ['tablet'], arrange: openGallery},
  {name: 'empty', arrange: app => openGallery(app, 'purl')},
  {
    name: 'loading',
    arrange: app => openGalleryWith(app, 'services.galleryApi.listPosts = () => new Promise(() => {})'),
  },
  {name: 'offline', arrange: app => openGalleryWith(app, OFFLINE)},
  {
    name: 'error',
    arrange: app => openGalleryWith(app, 'services.galleryApi.listPosts = () => Promise.reject(Error())'),
  },
  {name: 'unavailable', arrange: app => openGalleryWith(app, 'services.galleryApi = null')},
  {
    name: 'grid-offline',
    async arrange(app) {
      await openGallery(app);
      await app.page.context().setOffline(true);
      await app.page.getByText(app.t('gallery:offline.title')).waitFor();
    },
  },
  {
    name: 'hidden',
    async arrange(app) {
      await openGalleryWith(app, HIDDEN_POST);
      await app.page.getByText(app.t('gallery:hidden.label')).waitFor();
    },
  },
  {
    name: 'hidden-dialog',
    async arrange(app) {
      await openGalleryWith(app, HIDDEN_POST);
      await app.pressButton(app.t('gallery:hidden.title'));
    },
  },
  {name: 'own-menu', records: NICKNAME_RECORDS, arrange: openOwnMenu},
  {
    name: 'own-deletion',
    records: NICKNAME_RECORDS,
    async arrange(app) {
      await openOwnMenu(app);
      await app.pressButton(app.t('gallery:deletion.postAction'));
    },
  },
  {name: 'menu', arrange: openMenu},
  {
    name: 'report',
    async arrange(app) {
      await openMenu(app);
      await app.pressButton(app.t('gallery:report.description'));
      await app.page.getByRole('radio').last().click();
    },
  },
  {
    name: 'viewer',
    extraSizes: ['landscape'],
    async arrange(app) {
      await openGallery(app);
      await app.pressButton('winter jumper');
    },
  },
  {name: 'post-blank', arrange: openPostPhoto},
  {
    name: 'post-permission',
    arrange: app => openPostPhoto(app, `services.photoPicker.getDeniedSources = async () => ['camera']`),
  },
  {name: 'post-ready', records: NICKNAME_RECORDS, arrange: choosePhoto},
  {name: 'post-invalid', arrange: submitPhoto},
  {name: 'post-offline', records: NICKNAME_RECORDS, arrange: app => submitPhoto(app, OFFLINE)},
  {
    name: 'post-uploading',
    records: NICKNAME_RECORDS,
    arrange: app => submitPhoto(app, SLOW_UPLOAD),
  },
  {
    name: 'post-cancelled',
    records: NICKNAME_RECORDS,
    async arrange(app) {
      await submitPhoto(app, SLOW_UPLOAD);
      await app.pressButton(app.t('gallery:post.cancel'));
    },
  },
  {name: 'post-unconfirmed', records: NICKNAME_RECORDS, arrange: app => submitPhoto(app, FAILING_UPLOAD)},
  {name: 'post-rules', records: {settings: {nickname: 'sample-maker'}}, arrange: submitPhoto},
  {
    name: 'post-done',
    records: NICKNAME_RECORDS,
    async arrange(app) {
      await submitPhoto(app);
      await app.page
        .getByRole('button', {name: app.t('gallery:photoLabel', {nickname: 'sample-maker'})})
        .locator('img')
        .first()
        .evaluate((image: HTMLImageElement) => image.decode());
    },
  },
  {
    name: 'post-discard',
    async arrange(app) {
      await choosePhoto(app);
      await app.pressButton(app.t('common:back'));
    },
  },
  {name: 'blocked-empty', arrange: app => app.navigate('BlockedUsers')},
  {name: 'blocked-list', records: {blocks: BLOCKS}, arrange: app => app.navigate('BlockedUsers')},
  {name: 'deletion', arrange: openDeletionDialog},
  {
    name: 'deletion-no-posts',
    async arrange(app) {
      await openDeletionDialog(app);
      await app.pressButton(app.t('common:delete'));
      await app.page.getByText(app.t('gallery:deletion.noPostsTitle')).waitFor();
    },
  },
  {name: 'rules', arrange: app => app.navigate('GalleryPolicy', {topic: 'rules'})},
  {name: 'privacy', arrange: app => app.navigate('GalleryPolicy', {topic: 'privacy'})},
];
