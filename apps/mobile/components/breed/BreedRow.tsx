import type { Article } from '@petbreed/catalog';

import { BreedPortrait } from '@/components/portrait/BreedPortrait';
import { Row } from '@/components/ui/Row';
import { useBreedKind } from '@/hooks/useBreedFacts';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles } from '@/hooks/layout/useTheme';
import { useBreedText } from '@/hooks/useBreedText';
import { openBreed } from '@/lib/navigation';

/** A link to an article, with its portrait. */
export function BreedRow({ article }: { article: Article }) {
  const styles = useStyles();
  const { largeText } = useRoom();
  return (
    <Row
      role="link"
      title={useBreedText()(article).name}
      subtitle={useBreedKind(article)}
      leading={
        !largeText && <BreedPortrait breedId={article.id} species={article.species} size={56} />
      }
      onPress={() => openBreed(article)}
      style={styles.row}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { paddingVertical: space.sm, paddingLeft: space.sm },
}));
