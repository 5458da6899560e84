import type { Venue } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';

import { describeVenue, formatVenueName } from './formatProgress';
import { VenueHeatmap } from './VenueHeatmap';

function getVenueKey({ sessions }: Venue): string {
  return sessions[0].id;
}

/** `venues` must not be empty. It opens on the first. */
export function VenueCard({ venues }: { venues: Venue[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedVenue = venues.find((venue) => getVenueKey(venue) === selectedKey) ?? venues[0];

  function selectVenue(venue: Venue): void {
    setIsPickerOpen(false);
    setSelectedKey(getVenueKey(venue));
  }

  return (
    <>
      <Card variant="list" icon="map-outline" title={t('progress.venues.title')}>
        <ListRow
          title={formatVenueName(selectedVenue, t)}
          subtitle={describeVenue(selectedVenue, t)}
          onPress={venues.length > 1 ? () => setIsPickerOpen(true) : undefined}
        />
        <VenueHeatmap venue={selectedVenue} />
      </Card>
      {isPickerOpen && (
        <Sheet
          title={t('progress.venues.choose')}
          isScrollable={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <FlatList
            data={venues}
            keyExtractor={getVenueKey}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
            renderItem={({ item }) => (
              <Card variant="list">
                <ListRow
                  title={formatVenueName(item, t)}
                  subtitle={describeVenue(item, t)}
                  isSelected={item === selectedVenue}
                  onPress={() => selectVenue(item)}
                />
              </Card>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
