import {
  getDistanceM,
  type Coordinates,
  type CoveredCity,
} from '@cityvane/shared';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { HeadingRow } from '../../../components/HeadingRow';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { PremiumBadge } from '../../../components/PremiumBadge';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme.constants';
import { useIsPremium } from '../../../hooks/useAccount';
import { useRequirePremium } from '../../../hooks/useRequirePremium';
import { updateSearch } from '../../../store/search.slice';
import { useAppDispatch, useAppSelector } from '../../../store/store.hooks';
import { formatDistance } from '../../../utils/unit.utils';

interface CoveredCitiesCardProps {
  cities: CoveredCity[];
  origin: Coordinates;
}

export function CoveredCitiesCard({
  cities,
  origin,
}: CoveredCitiesCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const units = useAppSelector(state => state.settings.units);
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const nearestFirst = cities
    .map(city => ({ ...city, distanceM: getDistanceM(origin, city) }))
    .sort((a, b) => a.distanceM - b.distanceM);

  function exploreCity({ lat, lng, name }: CoveredCity): void {
    requirePremium('explore', () =>
      dispatch(updateSearch({ pickedPoint: { lat, lng, label: name } })),
    );
  }

  return (
    <Card style={styles.card}>
      <HeadingRow title={t('home.notCovered.cities')}>
        {!isPremium && <PremiumBadge />}
      </HeadingRow>
      {nearestFirst.map((city, index) => (
        <Fragment key={city.key}>
          {index > 0 && <Divider />}
          <Touchable
            label={t('home.notCovered.explore', { city: city.name })}
            onPress={() => exploreCity(city)}
            style={styles.row}
          >
            <IconTile icon={faCity} tone="accent" size={36} />
            <View style={styles.texts}>
              <AppText variant="rowTitle">{city.name}</AppText>
              <AppText color="textMuted">
                {formatDistance(city.distanceM, units)}
              </AppText>
            </View>
            <Icon icon={faChevronRight} size={12} color="textMuted" />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
