import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GradientColors } from '@/constants/theme';

import { GradientFill } from '../GradientFill';
import type { IconName } from '../Icon';
import { CardOrnament } from './CardOrnament';
import type { CardTemplateProps } from './cardTemplateProps';
import { CardText } from './CardText';

const COLORS = { text: '#FFF8E7', gold: '#F2CE7E', rule: '#F2CE7E80' };
const BACKGROUND_GRADIENT: GradientColors = ['#0F4C5C', '#15275A', '#2B1A55'];
const TRAIT_ICONS: IconName[] = ['sunny', 'moon', 'star'];

/** A page from a book of characters: an arched portrait beside a column of traits. */
export function ProfileTemplate({ title, subtitle, quote, traits, artwork, signature }: CardTemplateProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-1 overflow-hidden rounded-[30px] p-2.5">
      <GradientFill colors={BACKGROUND_GRADIENT} direction="diagonal" />
      <View
        className="flex-1 gap-3 rounded-[21px] border-[1.5px] px-3.5 pb-3 pt-4"
        style={{ borderColor: COLORS.gold }}
      >
        <View className="items-center">
          <CardText
            text={(subtitle || t('cards.profileHeading')).toUpperCase()}
            box={{ width: 290, height: 30, maxFontSize: 12 }}
            color={COLORS.gold}
            className="text-center"
          />
          <CardText
            text={title}
            box={{ width: 304, height: 60, maxFontSize: 40 }}
            color={COLORS.text}
            font="storyBold"
            className="text-center"
          />
        </View>

        <View className="flex-1 flex-row justify-center gap-2.5">
          <View className="w-[206px] rounded-b-2xl rounded-t-[103px] border-2 p-1" style={{ borderColor: COLORS.gold }}>
            <View className="flex-1 overflow-hidden rounded-b-[10px] rounded-t-[97px]">{artwork}</View>
          </View>
          {traits.length > 0 && (
            <View className="flex-1 justify-evenly">
              {traits.map((trait, index) => (
                <TraitEmblem key={index} trait={trait} icon={TRAIT_ICONS[index]} />
              ))}
            </View>
          )}
        </View>

        <CardText
          text={quote}
          box={{ width: 300, height: 60, maxFontSize: 17 }}
          color={COLORS.text}
          font="storyItalic"
          className="self-center text-center"
        />
        <View className="flex-row items-center gap-2.5">
          <View className="h-px flex-1" style={{ backgroundColor: COLORS.rule }} />
          <CardText text={signature} box={{ width: 220, height: 18, maxFontSize: 13 }} color={COLORS.gold} />
          <View className="h-px flex-1" style={{ backgroundColor: COLORS.rule }} />
        </View>
      </View>
    </View>
  );
}

function TraitEmblem({ trait, icon = 'star' }: { trait: string; icon?: IconName }) {
  return (
    <View className="items-center gap-1">
      <View className="h-10 w-10 items-center justify-center rounded-full border" style={{ borderColor: COLORS.rule }}>
        <CardOrnament icon={icon} size={19} color={COLORS.gold} />
      </View>
      <CardText
        text={trait}
        box={{ width: 92, height: 40, maxFontSize: 13 }}
        color={COLORS.text}
        font="semibold"
        className="text-center"
      />
    </View>
  );
}
