import { useCallback, useMemo, useRef, useState } from 'react';

import { SPACING } from '../../styles/tokens.js';
import { toMarker } from '../../widgets/facilities/facilityLabels.js';

/** A low-end phone draws this many native markers smoothly. */
const MAX_MARKER_COUNT = 30;

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

/**
 * Synchronises a map and a list of `entries`: pressing a marker scrolls to its card, and dragging
 * the list selects the top card's marker. Returns the props for both.
 */
export const useMapSelection = (entries, position) => {
  const listRef = useRef(null);
  const isDraggedRef = useRef(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedFacility = entries.find(({ facility }) => facility.id === selectedId)?.facility;

  const markers = useMemo(
    () =>
      entries
        .filter(({ facility }, index) => index < MAX_MARKER_COUNT || facility.id === selectedId)
        .map(({ facility }) => toMarker(facility)),
    [entries, selectedId]
  );

  const selectMarker = facilityId => {
    isDraggedRef.current = false;
    setSelectedId(facilityId);
    const index = entries.findIndex(({ facility }) => facility.id === facilityId);
    listRef.current.scrollToIndex({ index, viewOffset: SPACING.sm });
  };

  // FlatList requires this callback to keep its identity.
  const selectTopCard = useCallback(({ viewableItems: [topItem] }) => {
    if (!isDraggedRef.current || !topItem) return;
    setSelectedId(topItem.index === 0 ? null : topItem.item.facility.id);
  }, []);

  return {
    selectedId,
    mapProps: {
      center: selectedFacility ?? position,
      userPosition: position,
      markers,
      selectedId,
      onSelectMarker: selectMarker,
    },
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: selectTopCard,
      onScrollBeginDrag: () => {
        isDraggedRef.current = true;
      },
      // A card that has not been rendered yet has no measured offset.
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        listRef.current.scrollToOffset({ offset: index * averageItemLength }),
    },
  };
};
