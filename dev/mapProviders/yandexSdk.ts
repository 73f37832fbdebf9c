// Bundled and served in place of the Yandex Maps script. It positions markers and draws no tiles.
import type * as Yandex from '@yandex/ymaps3-types';

const TILE_SIZE_PX = 256;

type ListenerProps = Partial<Yandex.DomEvents & Yandex.MapEvents>;

class YMapLayer {}

class YMapListener {
  constructor(readonly props: ListenerProps) {}
}

class YMapMarker {
  constructor(
    readonly props: Yandex.YMapMarkerProps,
    readonly element: HTMLElement,
  ) {}
}

/** Uses the equirectangular projection. */
class YMap implements Pick<Yandex.YMap, 'bounds' | 'center' | 'zoom' | 'update'> {
  center: Yandex.LngLat = [0, 0];
  zoom = 0;
  private readonly markers = new Set<YMapMarker>();
  private centerOffsetY = 0;
  private listener: ListenerProps = {};

  constructor(
    private readonly container: HTMLElement,
    props: Yandex.YMapProps,
  ) {
    container.dataset.testid = 'yandex-map';
    container.addEventListener('click', () =>
      this.listener.onClick?.(undefined, {} as Yandex.DomEvent),
    );
    this.update(props);
  }

  private get pixelsPerDegree(): number {
    return (TILE_SIZE_PX * 2 ** this.zoom) / 360;
  }

  get bounds(): Yandex.LngLatBounds {
    const [lon, lat] = this.center;
    const halfWidth = this.container.clientWidth / 2 / this.pixelsPerDegree;
    const halfHeight = this.container.clientHeight / 2 / this.pixelsPerDegree;
    return [
      [lon - halfWidth, lat + halfHeight],
      [lon + halfWidth, lat - halfHeight],
    ];
  }

  update({ location, margin = [0, 0, 0, 0] }: Partial<Yandex.YMapProps>): void {
    if (location === undefined) return;
    this.centerOffsetY = (margin[0] - margin[2]) / 2;
    if ('bounds' in location) this.fitBounds(location.bounds, margin);
    if ('center' in location) this.center = location.center;
    if ('zoom' in location) this.zoom = location.zoom;
    this.markers.forEach((marker) => this.positionMarker(marker));
    this.listener.onUpdate?.({ type: 'update', location: this, camera: {}, mapInAction: false });
  }

  addChild(child: YMapLayer | YMapListener | YMapMarker): void {
    if (child instanceof YMapListener) this.listener = child.props;
    if (child instanceof YMapMarker) {
      this.markers.add(child);
      this.container.append(child.element);
      this.positionMarker(child);
    }
  }

  removeChild(marker: YMapMarker): void {
    this.markers.delete(marker);
    marker.element.remove();
  }

  private fitBounds(
    [[west, north], [east, south]]: Yandex.LngLatBounds,
    [top, right, bottom, left]: Yandex.Margin,
  ): void {
    const pixelsPerDegree = Math.min(
      (this.container.clientWidth - left - right) / (east - west),
      (this.container.clientHeight - top - bottom) / (north - south),
    );
    this.center = [(west + east) / 2, (north + south) / 2];
    this.zoom = Math.log2((pixelsPerDegree * 360) / TILE_SIZE_PX);
  }

  private positionMarker({ props: { coordinates }, element }: YMapMarker): void {
    const x = (coordinates[0] - this.center[0]) * this.pixelsPerDegree;
    const y = (this.center[1] - coordinates[1]) * this.pixelsPerDegree + this.centerOffsetY;
    element.style.cssText = `position: fixed; left: 50%; top: 50%; translate: ${x}px ${y}px`;
  }
}

Object.assign(window, {
  ymaps3: {
    ready: Promise.resolve(),
    YMap,
    YMapDefaultFeaturesLayer: YMapLayer,
    YMapDefaultSchemeLayer: YMapLayer,
    YMapListener,
    YMapMarker,
  } satisfies Partial<Record<keyof typeof Yandex, unknown>>,
});
