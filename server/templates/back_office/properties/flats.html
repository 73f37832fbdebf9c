{% let row_count = form.get_values("flats.type").len() %}
<section class="card stack" data-flats>
  {{ editor::section_heading("Квартиры", "Цены до скидки и кешбэка. Самая низкая показывается в каталоге.") }}
  <div class="stack flats">
    <div class="flat-headings" aria-hidden="true"><span>Тип</span><span>Площадь</span><span>Цена</span></div>
    {% for index in 0..row_count %}{{ properties::flat_row(form, index) }}{% endfor %}
  </div>
  <div class="price-without-flats">
    {{ fields::text(form, "priceFrom", "Цена от", unit="₽", inputmode="decimal", hint="Нужна, только если квартиры не перечислены") }}
  </div>
  <div><button type="button" class="button button-tonal" data-add-flat>{{ ui::icon("add") }}Добавить квартиру</button></div>
  <template>{{ properties::flat_row(form, row_count) }}</template>
  <datalist id="flat-types">
    <option value="Студия"></option>
    {% for room_count in 1..=4 %}<option value="{{ room_count }}-комнатная"></option>{% endfor %}
  </datalist>
</section>
