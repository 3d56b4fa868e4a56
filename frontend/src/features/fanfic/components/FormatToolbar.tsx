import { useBridgeState, type EditorBridge } from '@10play/tentap-editor';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { FONT_FAMILIES } from '@/constants/theme';

type HeadingLevel = Parameters<EditorBridge['toggleHeading']>[0];
type ButtonSymbol = { icon: IconName } | { letter: string; style: TextStyle };

const DEFAULT_HEADING_LEVEL = 2;

// Ionicons has no text formatting icons.
const SYMBOLS = {
  bold: { letter: 'B', style: { fontFamily: FONT_FAMILIES.bold } },
  italic: { letter: 'I', style: { fontFamily: FONT_FAMILIES.storyItalic, fontSize: 19 } },
  underline: { letter: 'U', style: { textDecorationLine: 'underline' } },
  heading: { letter: 'H', style: { fontFamily: FONT_FAMILIES.bold } },
  quote: { letter: '“', style: { fontFamily: FONT_FAMILIES.storyBold, fontSize: 30, lineHeight: 32, marginTop: 12 } },
  list: { icon: 'list' },
  undo: { icon: 'arrow-undo-outline' },
  redo: { icon: 'arrow-redo-outline' },
} satisfies Record<string, ButtonSymbol>;

type ToolbarButtonProps = { name: keyof typeof SYMBOLS; onPress: () => void; isActive?: boolean; isDisabled?: boolean };

export function FormatToolbar({ editor, isDisabled }: { editor: EditorBridge; isDisabled: boolean }) {
  const state = useBridgeState(editor);
  // A pasted heading can have any level, and only that level toggles it off.
  const headingLevel = (state.headingLevel ?? DEFAULT_HEADING_LEVEL) as HeadingLevel;
  const buttons: ToolbarButtonProps[] = [
    { name: 'bold', isActive: state.isBoldActive, onPress: editor.toggleBold },
    { name: 'italic', isActive: state.isItalicActive, onPress: editor.toggleItalic },
    { name: 'underline', isActive: state.isUnderlineActive, onPress: editor.toggleUnderline },
    { name: 'heading', isActive: Boolean(state.headingLevel), onPress: () => editor.toggleHeading(headingLevel) },
    { name: 'quote', isActive: state.isBlockquoteActive, onPress: editor.toggleBlockquote },
    { name: 'list', isActive: state.isBulletListActive, onPress: editor.toggleBulletList },
    { name: 'undo', isDisabled: !state.canUndo, onPress: editor.undo },
    { name: 'redo', isDisabled: !state.canRedo, onPress: editor.redo },
  ];

  return (
    <View role="toolbar" className="flex-row border-t border-border">
      {buttons.map((button) => (
        <ToolbarButton key={button.name} {...button} isDisabled={isDisabled || button.isDisabled} />
      ))}
    </View>
  );
}

function ToolbarButton({ name, onPress, isActive, isDisabled }: ToolbarButtonProps) {
  const { t } = useTranslation();
  const symbol: ButtonSymbol = SYMBOLS[name];
  const color = isActive ? 'brand' : 'muted';

  return (
    <Pressable
      role="button"
      aria-label={t(`fanfic.toolbar.${name}`)}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('h-[52px] flex-1 items-center justify-center active:opacity-60', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx('h-10 w-10 items-center justify-center rounded-full', isActive ? 'bg-brand/15' : 'bg-brand/0')}
      >
        {'icon' in symbol ? (
          <Icon name={symbol.icon} color={color} />
        ) : (
          <AppText variant="subheading" color={color} allowFontScaling={false} style={symbol.style}>
            {symbol.letter}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
