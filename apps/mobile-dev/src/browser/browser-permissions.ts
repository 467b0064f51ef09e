type PermissionName = 'microphone' | 'location' | 'camera' | 'photos';

/** Simulates a denial: `localStorage.setItem('denied-permissions', 'camera,microphone')`. */
export function isPermissionDenied(name: PermissionName): boolean {
  return localStorage.getItem('denied-permissions')?.split(',').includes(name) ?? false;
}
