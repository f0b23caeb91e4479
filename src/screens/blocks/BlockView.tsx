import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts, typography } from '../../theme/typography';
import type { RenderedImage } from './BlockImage';
import { BlockTable } from './BlockTable';
import { ChangeBadge } from './ChangeBadge';
import { Spans } from './Spans';
import { useTextScale } from './useTextScale';

const LINE_HEIGHT = 26;
const CHECKBOX_SIZE = 24;
const MARKER_WIDTH = 36;
const NESTED_LIST_INDENT = 24;
const MAX_INDENT_DEPTH = 6;

export interface BlockViewProps {
  block: Schemas['RenderedBlock'];
  renderImage(image: RenderedImage): ReactNode;
}

/** One read-only block of a document, with its list marker and quote bar. */
export function BlockView({ block, renderImage }: BlockViewProps) {
  const styles = useStyles(createStyles);
  const { listDepth, isQuoted, marker, change } = block;
  return (
    <View style={styles.block}>
      {isQuoted && <View style={styles.quoteBar} />}
      {listDepth > 0 && (
        <View
          style={[
            styles.marker,
            {
              marginLeft:
                Math.min(listDepth - 1, MAX_INDENT_DEPTH) * NESTED_LIST_INDENT,
            },
          ]}
        >
          {marker && <ListMarker marker={marker} />}
        </View>
      )}
      <View style={styles.content}>
        <BlockContent block={block} renderImage={renderImage} />
        {change && (
          <View style={styles.changeBadge}>
            <ChangeBadge change={change} />
          </View>
        )}
      </View>
    </View>
  );
}

function BlockContent({ block, renderImage }: BlockViewProps) {
  const styles = useStyles(createStyles);
  switch (block.type) {
    case 'text': {
      const isChecked =
        block.marker?.type === 'checkbox' && block.marker.isChecked;
      return (
        <Text
          selectable
          role={block.style.startsWith('heading') ? 'heading' : undefined}
          style={[styles[block.style], isChecked && styles.checkedText]}
        >
          <Spans spans={block.spans} />
        </Text>
      );
    }
    case 'divider':
      return <View role="separator" style={styles.divider} />;
    case 'image':
      return renderImage(block);
    case 'table':
      return <BlockTable rows={block.rows} sheetTitle={block.sheetTitle} />;
    case 'unavailable':
      return block.reason === 'removed' ? (
        <Notice tone="neutral" message="Source removed" />
      ) : (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message="No access. Ask the person who shared this."
        />
      );
  }
}

function ListMarker({ marker }: { marker: Schemas['RenderedMarker'] }) {
  const styles = useStyles(createStyles);
  const marginTop = (LINE_HEIGHT * useTextScale() - CHECKBOX_SIZE) / 2;
  if (marker.type !== 'checkbox') {
    return (
      <Text color="textSubtle" style={styles.markerText}>
        {marker.type === 'number' ? `${marker.number}.` : '•'}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={marker.isChecked ? 'Done' : 'Not done'}
      style={[
        styles.checkbox,
        marker.isChecked && styles.checkedBox,
        { marginTop },
      ]}
    >
      {marker.isChecked && (
        <Icon name="checkmark" size={16} color="textOnAction" />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    block: { flexDirection: 'row', paddingVertical: 6 },
    quoteBar: {
      width: 3,
      marginRight: 14,
      borderRadius: 2,
      backgroundColor: colors.controlBorder,
    },
    content: { flex: 1 },
    changeBadge: { alignSelf: 'flex-start', paddingTop: 4 },
    marker: { minWidth: MARKER_WIDTH },
    markerText: {
      lineHeight: LINE_HEIGHT,
      paddingRight: 10,
      textAlign: 'right',
    },
    checkbox: {
      width: CHECKBOX_SIZE,
      height: CHECKBOX_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.checkbox,
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
    },
    checkedBox: {
      borderColor: colors.actionBackground,
      backgroundColor: colors.actionBackground,
    },
    checkedText: {
      color: colors.textMetadata,
      textDecorationLine: 'line-through',
    },
    paragraph: { minHeight: LINE_HEIGHT, lineHeight: LINE_HEIGHT },
    heading1: {
      ...typography.title,
      fontSize: 26,
      lineHeight: 32,
      paddingTop: 12,
    },
    heading2: { ...typography.title, paddingTop: 10 },
    heading3: { ...typography.heading, paddingTop: 8 },
    code: {
      ...typography.secondary,
      fontFamily: fonts.monospace,
      lineHeight: 22,
      padding: 16,
      overflow: 'hidden',
      borderRadius: radii.input,
      color: colors.textOnOwnMessage,
      backgroundColor: colors.ownMessage,
    },
    divider: {
      height: 1,
      marginVertical: 12,
      backgroundColor: colors.separator,
    },
  });
}
