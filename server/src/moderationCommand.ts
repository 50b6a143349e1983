import {uuidSchema} from '@services/gallery/schemas';
import type {Database} from './database/connection';
import {dismissReports, listReportedPosts, restorePost, setBanned} from './database/moderation';
import {deletePosts} from './database/posts';
import {deleteImageFiles, getImagePath} from './images/imageFiles';

const PARAMETER_BY_COMMAND = {
  restore: 'postId',
  remove: 'postId',
  'undo-reports': 'reporterId',
  ban: 'authorId',
  unban: 'authorId',
} as const;

type Command = keyof typeof PARAMETER_BY_COMMAND;

const USAGE = [
  'Usage: moderate list',
  ...Object.entries(PARAMETER_BY_COMMAND).map(([command, parameter]) => `${command} <${parameter}>`),
].join(' | ');

/** Runs the operator command in `args` and returns its output lines. */
export async function runModerationCommand(
  database: Database,
  imageDirectory: string,
  args: string[],
): Promise<string[]> {
  const [command, id] = args;
  if (command === 'list' && args.length === 1) {
    const posts = await listReportedPosts(database);
    return posts.map(post =>
      JSON.stringify({...post, imagePath: getImagePath(imageDirectory, post.imageKey, 'full')}),
    );
  }
  if (args.length !== 2 || !isCommand(command)) {
    throw new Error(USAGE);
  }
  if (!uuidSchema.safeParse(id).success) {
    throw new Error(`${PARAMETER_BY_COMMAND[command]} must be a UUID, received ${JSON.stringify(id)}`);
  }
  return [
    command === 'remove'
      ? await removePost(database, imageDirectory, id)
      : await database.transaction().execute(transaction => runUpdate(transaction, command, id)),
  ];
}

function isCommand(name: string): name is Command {
  return Object.hasOwn(PARAMETER_BY_COMMAND, name);
}

async function runUpdate(
  transaction: Database,
  command: Exclude<Command, 'remove'>,
  id: string,
): Promise<string> {
  switch (command) {
    case 'restore':
      await restorePost(transaction, id);
      return `Restored post ${id}`;
    case 'undo-reports':
      return `Dismissed ${await dismissReports(transaction, id)} report(s) of reporter ${id}`;
    case 'ban':
      await setBanned(transaction, id, true);
      return `Banned author ${id}`;
    case 'unban':
      await setBanned(transaction, id, false);
      return `Unbanned author ${id}`;
  }
}

async function removePost(database: Database, imageDirectory: string, postId: string): Promise<string> {
  const imageKeys = await deletePosts(database, {id: postId});
  if (imageKeys.length === 0) {
    throw new Error(`No post has id ${postId}`);
  }
  await deleteImageFiles(imageDirectory, imageKeys);
  return `Removed post ${postId}`;
}
