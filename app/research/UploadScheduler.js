export function UploadScheduler() {
  return null;
}
