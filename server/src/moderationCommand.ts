import {uuidSchema} from '@services/gallery/schemas';
import type {Database} from './database/connection';
import {deletePosts} from './database/posts';
import {listReportedPosts, restorePost} from './database/reports';
import {deleteImageFiles, getImagePath} from './images/imageFiles';

const USAGE = 'Usage: moderate list | restore <postId> | remove <postId>';

/** Runs the operator command in `args` and returns its output lines. */
export async function runModerationCommand(
  database: Database,
  imageDirectory: string,
  args: string[],
): Promise<string[]> {
  const [command, postId] = args;
  if (command === 'list' && args.length === 1) {
    const posts = await listReportedPosts(database);
    return posts.map(post =>
      JSON.stringify({...post, imagePath: getImagePath(imageDirectory, post.imageKey, 'full')}),
    );
  }
  if ((command !== 'restore' && command !== 'remove') || args.length !== 2) {
    throw new Error(USAGE);
  }
  if (!uuidSchema.safeParse(postId).success) {
    throw new Error(`postId must be a UUID, received ${JSON.stringify(postId)}`);
  }
  const isFound =
    command === 'restore'
      ? await restorePost(database, postId)
      : await removePost(database, imageDirectory, postId);
  if (!isFound) {
    throw new Error(`No post has id ${postId}`);
  }
  return [`${command === 'restore' ? 'Restored' : 'Removed'} post ${postId}`];
}

async function removePost(database: Database, imageDirectory: string, postId: string): Promise<boolean> {
  const imageKeys = await deletePosts(database, 'id', postId);
  await deleteImageFiles(imageDirectory, imageKeys);
  return imageKeys.length > 0;
}
