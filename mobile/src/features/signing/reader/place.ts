import type { MarkBox } from '@govproc/core/signing';
import { useEffect } from 'react';
import { create } from 'zustand';

interface Place {
  page: number;
  /** Pages that have appeared, as a picture or as text. */
  shown: number[];
  /** Pages that were asked for and failed to load. */
  failed: number[];
  /** Where the reader is about to sign. */
  box?: MarkBox;
}

const START: Place = { page: 1, shown: [], failed: [] };

/** By file key, so that the card, the full screen and both views of a file share one place. */
const usePlaces = create<Record<string, Place>>(() => ({}));

function change(fileKey: string, how: (place: Place) => Partial<Place>) {
  usePlaces.setState(({ [fileKey]: place = START }) => ({
    [fileKey]: { ...place, ...how(place) },
  }));
}

export const turnTo = (fileKey: string, page: number) => change(fileKey, () => ({ page }));

export function notePage(fileKey: string, page: number, outcome: 'shown' | 'failed') {
  change(fileKey, (place) => ({ [outcome]: [...new Set([...place[outcome], page])] }));
}

export function useNoteFailure(fileKey: string, page: number, error: unknown) {
  useEffect(() => {
    if (error) notePage(fileKey, page, 'failed');
  }, [fileKey, page, error]);
}

/** Points out `box` in every view of the file, for as long as the caller is on screen. */
export function useShowBox(fileKey: string, box: MarkBox) {
  useEffect(() => {
    change(fileKey, () => ({ box }));
    return () => change(fileKey, () => ({ box: undefined }));
  }, [fileKey, box]);
}

export const useBox = (fileKey: string) => usePlaces((places) => places[fileKey]?.box);

export const usePage = (fileKey: string) => usePlaces(({ [fileKey]: place = START }) => place.page);

/** Nobody signs a document that has not appeared, or one with a page that they could not see. */
export function useReading(fileKey: string) {
  const { shown, failed } = usePlaces(({ [fileKey]: place = START }) => place);
  return { appeared: shown.length > 0, failedPage: failed.find((page) => !shown.includes(page)) };
}
