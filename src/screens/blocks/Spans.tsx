import { Fragment } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import type { Schemas } from '../../api/types';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { CHANGE_APPEARANCES } from './ChangeBadge';

/** Styled runs of text, for use inside a Text, whose size and colour they inherit. */
export function Spans({ spans }: { spans: Schemas['RenderedSpan'][] }) {
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();
  return spans.map(({ text, href, change, ...marks }, index) => (
    <Fragment key={index}>
      {change === 'inserted' && spans[index - 1]?.change === 'deleted' && ' '}
      <NativeText
        role={href ? 'link' : undefined}
        aria-label={change && `${CHANGE_APPEARANCES[change].label}: ${text}`}
        onPress={href ? () => openLink(href) : undefined}
        style={[
          marks.bold && styles.bold,
          marks.italic && styles.italic,
          marks.underline && styles.underline,
          marks.strike &&
            (marks.underline ? styles.underlineAndStrike : styles.strike),
          marks.code && styles.code,
          marks.isMention && styles.mention,
          Boolean(href) && styles.link,
          change && styles[change],
        ]}
      >
        {text}
      </NativeText>
    </Fragment>
  ));
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bold: { fontFamily: fonts.bold },
    italic: { fontStyle: 'italic' },
    underline: { textDecorationLine: 'underline' },
    strike: { textDecorationLine: 'line-through' },
    underlineAndStrike: { textDecorationLine: 'underline line-through' },
    code: {
      fontFamily: fonts.monospace,
      fontSize: 15,
      backgroundColor: colors.controlFill,
    },
    mention: {
      fontFamily: fonts.medium,
      color: colors.document,
      backgroundColor: colors.documentFill,
    },
    link: { color: colors.document, textDecorationLine: 'underline' },
    inserted: {
      color: colors.spreadsheet,
      backgroundColor: colors.spreadsheetFill,
      textDecorationLine: 'underline',
    },
    // No text decoration, which would hide the one that may be the change.
    formatted: { color: colors.warning, backgroundColor: colors.warningFill },
    deleted: {
      color: colors.error,
      backgroundColor: colors.errorFill,
      textDecorationLine: 'line-through',
    },
  });
}
