import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES, type ColorToken } from '@/constants/theme';
import type { StoryHardBreak, StoryMark, StoryText } from '@/services/generated/schema';
import type { StoryBlock } from '@/utils/storyDocuments';

import { AppText } from '../AppText';

type InlineNode = StoryText | StoryHardBreak;

/** Renders blocks as native text, in the typography of editor/styles.css. The parent sets the gap between them. */
export function StoryBlocks({ blocks, color = 'foreground' }: { blocks: StoryBlock[]; color?: ColorToken }) {
  return blocks.map((block, index) => <BlockView key={index} block={block} color={color} />);
}

const BlockView = memo(function BlockView({ block, color }: { block: StoryBlock; color: ColorToken }) {
  switch (block.type) {
    case 'paragraph':
      return (
        <View>
          {splitLines(block.content).map((line, index) => (
            <AppText key={index} selectable variant="story" color={color}>
              <InlineContent content={line} />
            </AppText>
          ))}
        </View>
      );
    case 'heading':
      return (
        <AppText role="heading" font="storyBold" color={color} style={styles.heading}>
          <InlineContent content={block.content} isHeading />
        </AppText>
      );
    case 'blockquote':
      return (
        <View className="gap-3.5 border-l-[3px] border-brand pl-3.5">
          <StoryBlocks blocks={block.content} color="muted" />
        </View>
      );
    case 'bulletList':
      return (
        <View className="gap-1">
          {block.content.map((item, index) => (
            <View key={index} className="flex-row gap-2.5 pl-1">
              <AppText aria-hidden variant="story" color="brand">
                •
              </AppText>
              <View className="flex-1 gap-1">
                <StoryBlocks blocks={item.content} color={color} />
              </View>
            </View>
          ))}
        </View>
      );
  }
});

/** A pasted story can be one paragraph with hard breaks, and iOS draws nothing for a text view of that height. */
function splitLines(content: InlineNode[] = []): InlineNode[][] {
  const lines: InlineNode[][] = [[]];
  for (const node of content) {
    if (node.type === 'hardBreak') lines.push([]);
    else lines.at(-1)?.push(node);
  }
  return lines;
}

function InlineContent({ content = [], isHeading = false }: { content?: InlineNode[]; isHeading?: boolean }) {
  // The space gives an empty line its height.
  if (content.length === 0) return ' ';

  return content.map((node, index) => {
    const hasMark = (type: StoryMark['type']) => node.marks?.some((mark) => mark.type === type);
    const font = `story${isHeading || hasMark('bold') ? 'Bold' : ''}${hasMark('italic') ? 'Italic' : ''}` as const;
    return (
      <Text key={index} style={[{ fontFamily: FONT_FAMILIES[font] }, hasMark('underline') && styles.underline]}>
        {node.type === 'text' ? node.text : '\n'}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  heading: { fontSize: 21, lineHeight: 30, marginTop: 8 },
  underline: { textDecorationLine: 'underline' },
});
