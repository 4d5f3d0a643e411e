import { useState } from 'react';

import { useLatestPositionedPhoto } from '~/hooks/data/captures';

import { useStampedProjectName } from './useStampedProjectName';

/** The photo from which the user's distance is checked. After an answer there is none until the project's next photo. */
export const useProjectQuestion = () => {
  const { data: photo } = useLatestPositionedPhoto(useStampedProjectName());
  const [answeredPhotoId, setAnsweredPhotoId] = useState<string>();

  return {
    photo: photo && photo.id !== answeredPhotoId ? photo : null,
    onAnswer: () => setAnsweredPhotoId(photo?.id),
  };
};

export type ProjectQuestionState = ReturnType<typeof useProjectQuestion>;
