import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import type {UndrawableReason} from '@engine/graph/drawableRows';
import type {Piece} from '@engine/piece/types';

/** The right margin leaves room for the camera's reset button. */
export function PartialPieceNotice({piece, reason}: {piece: Piece; reason: UndrawableReason}): ReactElement {
  const {t} = useTranslation('fabric');
  return (
    <View className="mr-[50px] self-start rounded-2xl bg-overlay px-3 py-1.5" style={{pointerEvents: 'none'}}>
      <AppText variant="caption" color="onOverlay" maxFontSizeMultiplier={1.3}>
        {t(piece.isCircular ? 'partial.round' : 'partial.row', {
          number: piece.rowCount,
          reason: t(`reasons.${reason}`),
        })}
      </AppText>
    </View>
  );
}
