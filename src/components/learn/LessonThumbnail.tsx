import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {LESSON_THUMBNAILS} from '@assets/thumbnails/index';
import type {LessonId} from '@lessons/lessonIds';
import {mergeClasses} from '@styles/mergeClasses';

/** The lesson's rendered image, as the background of `children`. */
export function LessonThumbnail({
  lessonId,
  className,
  children,
  ...viewProps
}: ViewProps & {lessonId: LessonId}): ReactElement {
  return (
    <View {...viewProps} className={mergeClasses('overflow-hidden bg-tint100', className)}>
      <Image source={LESSON_THUMBNAILS[lessonId]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
