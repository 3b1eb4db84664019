import { haveSameParent } from "@benchstock/domain/photos.js";
import { useEffect, useRef, useState } from "react";
import { sourceOf } from "../platform/photoFolder";
import { retryDelay, systemClock } from "../sync/loop";
import { isRetryable } from "../utils/errors";
import { useLocalPhotos, usePhotoQueue, usePhotoRemovals } from "./useLocalPhotos";
import { useIsOffline, useSnapshot, useView } from "./useSnapshot";

// Ids are made when a photo is taken and sort by time, so an upload never moves a photo's place.
const inOrderTaken = (a, b) => (a.id < b.id ? -1 : 1);

const mayPass = (error) => isRetryable(error) || error.status === 429;

const uploadedOf = (view, parent, { hidden }) =>
  view
    .photosOf(parent.itemId)
    .filter((photo) => haveSameParent(photo, parent) && !hidden.includes(photo.id))
    .sort(inOrderTaken);

/** A form that corrects a refused change also shows the photos that wait with that review. */
const localOf = (photos, parent) =>
  photos.filter((photo) => haveSameParent(photo, parent) || (!!parent.replaces && photo.reviewId === parent.replaces));

/** The photos of a parent, as `photoLimitOf` takes it, uploaded or not, each with its `state`. */
export function usePhotosOf(parent) {
  const uploaded = uploadedOf(useView(), parent, usePhotoRemovals()).map((row) => ({
    ...row,
    state: "uploaded",
    isOnServer: true,
  }));
  const local = localOf(useLocalPhotos(), parent).filter(({ id }) => !uploaded.some((row) => row.id === id));
  return [...uploaded, ...local].sort(inOrderTaken);
}

/** The first of those as `{id, state}`, or null. It is for list rows: one draws again only when these two change. */
export function useFirstPhotoOf(parent) {
  const removals = usePhotoRemovals();
  const uploadedId = useSnapshot(({ view }) => uploadedOf(view, parent, removals)[0]?.id);
  const localId = useLocalPhotos((photos) => localOf(photos, parent)[0]?.id);
  const state = useLocalPhotos((photos) => localOf(photos, parent)[0]?.state);
  if (uploadedId) return { id: uploadedId, state: "uploaded" };
  return localId ? { id: localId, state } : null;
}

/** The photo of each of a kit's components that has one, by the component's id. */
export function useComponentPhotos(itemId) {
  const { hidden } = usePhotoRemovals();
  const uploaded = useView()
    .photosOf(itemId)
    .filter(({ id }) => !hidden.includes(id))
    .map((row) => ({ ...row, state: "uploaded" }));
  const photos = [...useLocalPhotos(), ...uploaded].filter((photo) => photo.itemId === itemId && photo.componentId);
  return new Map(photos.map((photo) => [photo.componentId, photo]));
}

/**
 * A photo at the size "thumb" or "full", as `{source, onError, error, retry}`. After a fault it tries again by itself,
 * ever more slowly, and at once when the connection returns.
 */
export function usePhotoSource(id, size) {
  const queue = usePhotoQueue();
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const { source, error } = result.id === id ? result : {};
  const retry = () => setAttempt((count) => count + 1);

  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline && !source) retry();
  }

  useEffect(() => {
    let isWanted = true;
    let shown;
    function show(file) {
      if (!isWanted || !file) return;
      shown = sourceOf(file);
      setResult({ id, source: shown.source });
    }
    queue.open(id, size, () => isWanted).then(show, (error) => isWanted && setResult({ id, error }));
    return () => {
      isWanted = false;
      shown?.release();
      setResult({});
    };
  }, [queue, id, size, attempt]);

  useEffect(() => {
    if (!error || isOffline || !mayPass(error)) return;
    const timer = setTimeout(setAttempt, retryDelay(attempt + 1, systemClock), attempt + 1);
    return () => clearTimeout(timer);
  }, [error, isOffline, attempt]);

  // A file can leave its folder, uploaded or evicted, between being found and being drawn.
  const soughtAgain = useRef(null);
  function onError() {
    if (soughtAgain.current !== id) retry();
    soughtAgain.current = id;
  }

  return { source, error, retry, onError };
}
