import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { applyOpacity, SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { useRunAction } from '../../ui/useRunAction';

const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Map data',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: '© OpenMapTiles', subtitle: 'Map format', url: 'https://www.openmaptiles.org' },
  { title: 'OpenFreeMap', subtitle: 'Map hosting', url: 'https://openfreemap.org' },
  { title: '© Mapterhorn', subtitle: 'Elevation data', url: 'https://mapterhorn.com/attribution' },
];

/** The credit that the data licenses require on the Topo layer. It opens the links. */
export function TopoAttribution(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const runAction = useRunAction();
  const backgroundColor = applyOpacity(useTheme().colors.background, 0.8);
  return (
    <>
      <Touchable label="Map credits" onPress={() => setIsOpen(true)} style={styles.target}>
        <Text
          color="secondaryText"
          maxFontSizeMultiplier={1.2}
          style={[styles.credit, { backgroundColor }]}
        >
          © OpenStreetMap © OpenMapTiles © Mapterhorn
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog title="Map credits" onClose={() => setIsOpen(false)}>
          <Section>
            {CREDITS.map(({ url, ...texts }) => (
              <ListRow
                key={url}
                {...texts}
                onPress={() => runAction(() => Linking.openURL(url), 'Could not open the link.')}
              />
            ))}
          </Section>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'flex-end' },
  credit: {
    fontSize: 10,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderTopRightRadius: SPACING.sm,
  },
});
