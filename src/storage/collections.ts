import {blocksCollection} from './blocksCollection';
import type {Collection, RecordMap} from './collection';
import {fabricViewsCollection} from './fabricViewsCollection';
import {patternDraftsCollection} from './patternDraftsCollection';
import {patternsCollection} from './patternsCollection';
import {progressCollection} from './progressCollection';
import {projectsCollection} from './projectsCollection';
import {settingsCollection} from './settingsCollection';

/** Every persisted slice, under its key in the Redux state. The key is also the storage key prefix. */
export const COLLECTIONS = {
  blocks: blocksCollection,
  fabricViews: fabricViewsCollection,
  patternDrafts: patternDraftsCollection,
  patterns: patternsCollection,
  progress: progressCollection,
  projects: projectsCollection,
  settings: settingsCollection,
} satisfies Record<string, Collection>;

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordsByCollection = Record<CollectionName, RecordMap>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(COLLECTIONS, name);
}

export function createEmptyRecords(): RecordsByCollection {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}])) as RecordsByCollection;
}
