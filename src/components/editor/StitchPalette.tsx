import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STITCH_CODES, type StitchCode} from '@chart/types';
import {StitchSymbol} from '@components/chart/StitchSymbol';
import {ToolTile} from './ToolTile';
import {ToolTileList} from './ToolTileList';

interface StitchPaletteProps {
  selectedCode: StitchCode | null;
  isWrapped: boolean;
  onSelect: (stitchCode: StitchCode) => void;
}

export const StitchPalette = memo(function StitchPalette({
  selectedCode,
  isWrapped,
  onSelect,
}: StitchPaletteProps): ReactElement {
  const {t} = useTranslation('chart');
  return (
    <ToolTileList isWrapped={isWrapped}>
      {STITCH_CODES.map(stitchCode => (
        <ToolTile
          key={stitchCode}
          role="radio"
          aria-checked={stitchCode === selectedCode}
          label={t(`stitches.${stitchCode}`)}
          isSelected={stitchCode === selectedCode}
          isWrapped={isWrapped}
          onPress={() => onSelect(stitchCode)}>
          <StitchSymbol code={stitchCode} size={34} />
        </ToolTile>
      ))}
    </ToolTileList>
  );
});
