@tailwind base;
@tailwind components;
@tailwind utilities;

@layer components {
  /* Lays a browser's button out as a `View` is. */
  .touchable {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: stretch;
    touch-action: manipulation;
  }
}
