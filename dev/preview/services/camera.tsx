import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

import type {Camera, ViewfinderProps} from '../../../src/services/Camera';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const Viewfinder = ({ref, facing, onError}: ViewfinderProps) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const streamRequest = navigator.mediaDevices
      .getUserMedia({video: {facingMode}})
      .catch(() => {
        handleError();
        return null;
      });
    streamRequest.then(stream => {
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    return () => {
      streamRequest.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current;
      if (!video?.videoWidth) {
        throw new Error('capturePhoto requires a video frame.');
      }
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
  }));

  return (
    <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />
  );
};

/** The computer's webcam. */
export const camera: Camera = {Viewfinder};
