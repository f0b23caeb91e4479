import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Comment, CommentThread } from '../../api/comments';
import type { Item } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { MaxFontScaleContext } from '../../components/Text';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters } from '../../theme/layout';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import { CommentRow } from './CommentRow';
import { EditComposer, ReplyComposer } from './ThreadComposer';
import { ThreadQuote } from './ThreadQuote';

const SWIPE_START_DISTANCE = 24;
const SWIPE_DISTANCE = 64;

interface ThreadViewProps {
  item: Item;
  thread: CommentThread;
  isDetached: boolean;
  onShowAll(): void;
  /** 1 asks for the next thread and -1 for the previous one. */
  onSwipe(offset: number): void;
}

export function ThreadView({
  item,
  thread,
  isDetached,
  onShowAll,
  onSwipe,
}: ThreadViewProps) {
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [editedCommentId, setEditedCommentId] = useState<string>();
  const editedComment = thread.comments.find(
    ({ id }) => id === editedCommentId,
  );
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!editedComment)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });

  const [sentCommentId, setSentCommentId] = useState<string>();
  const isSentCommentListed = thread.comments.some(
    ({ id }) => id === sentCommentId,
  );
  useEffect(() => {
    if (isSentCommentListed) {
      listRef.current?.scrollToEnd();
    }
  }, [isSentCommentListed, sentCommentId]);

  return (
    <>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.thread}>
          <View style={styles.quoteRow}>
            <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
              <ThreadQuote
                itemType={item.type}
                thread={thread}
                isDetached={isDetached}
                numberOfLines={2}
              />
            </MaxFontScaleContext>
            <IconButton
              icon="list"
              label="All comments"
              variant="plain"
              onPress={onShowAll}
            />
          </View>
          <RecyclingList
            ref={listRef}
            data={thread.comments}
            keyExtractor={comment => comment.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.comments}
            maintainVisibleContentPosition={{
              autoscrollToBottomThreshold: 0.2,
            }}
            renderItem={({ item: comment }) => (
              <CommentRow
                key={comment.id}
                itemId={item.id}
                comment={comment}
                onEdit={() => setEditedCommentId(comment.id)}
              />
            )}
          />
        </View>
      </GestureDetector>
      {editedComment ? (
        <EditComposer
          key={editedComment.id}
          item={item}
          comment={editedComment}
          onDone={() => setEditedCommentId(undefined)}
        />
      ) : (
        <ReplyComposer item={item} thread={thread} onSent={setSentCommentId} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, overflow: 'hidden' },
  quoteRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: gutters.document,
    paddingRight: 8,
    paddingBottom: 4,
  },
  comments: { paddingBottom: 8 },
});
