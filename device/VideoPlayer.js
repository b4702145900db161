import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

/** Plays the silent video at uri from mount to unmount, with the system's controls. */
export function VideoPlayer({ uri, label, onError, style }) {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    // An unmuted player interrupts other apps' audio, even if the file has no audio track.
    createdPlayer.muted = true;
  });

  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError(error);
  });
  useEffect(() => {
    player.play();
  }, [player]);

  return (
    <VideoView
      player={player}
      aria-label={label}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      surfaceType="textureView"
      style={style}
    />
  );
}
