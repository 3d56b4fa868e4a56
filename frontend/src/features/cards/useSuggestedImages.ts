import { skipToken } from '@reduxjs/toolkit/query';

import type { MediaResponse } from '@/services/generated/schema';
import { useListGenJobsInfiniteQuery } from '@/services/genJobs';
import { useListOcGalleryInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';
import { isVideoMime } from '@/utils/mediaTypes';

/** The images in the gallery of `ocId`, or every generated image if it is null. */
export function useSuggestedImages(ocId: string | null) {
  const galleryQuery = useListOcGalleryInfiniteQuery(ocId ?? skipToken);
  const genJobsQuery = useListGenJobsInfiniteQuery(ocId ? skipToken : {});
  const media: MediaResponse[] = ocId
    ? flattenPages(galleryQuery.currentData)
    : flattenPages(genJobsQuery.currentData).flatMap((job) => job.results);

  return { images: media.filter(({ mime }) => !isVideoMime(mime)), query: ocId ? galleryQuery : genJobsQuery };
}
