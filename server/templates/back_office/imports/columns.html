<section class="card stack">
  <h2>Как заполнить таблицу</h2>
  <dl class="details">
    {% for column in columns.iter() %}
      <dt>{{ column.title }}{% if !column.is_required %} · необязательно{% endif %}</dt>
      <dd>{{ column.hint }}</dd>
    {% endfor %}
  </dl>
  <div class="row">
    <a class="button button-tonal" href="/back-office/imports/template?kind={{ kind.as_str() }}&amp;format=xlsx">{{ ui::icon("download") }}Шаблон XLSX</a>
    <a class="button button-tonal" href="/back-office/imports/template?kind={{ kind.as_str() }}&amp;format=csv">{{ ui::icon("download") }}Шаблон CSV</a>
  </div>
</section>
