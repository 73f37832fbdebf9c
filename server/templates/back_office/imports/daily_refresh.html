<aside class="card stack">
  <h2>Ежедневное обновление</h2>
  {% if has_offers_source %}
    <p class="muted">Предложения банков и параметры НИС загружаются из источника каждую ночь. Записи, которые вы добавили или изменили, остаются как есть.</p>
  {% else %}
    <p class="muted">Источник не подключён. Чтобы предложения банков и параметры НИС обновлялись сами, передайте его адрес администратору.</p>
  {% endif %}

  {% if let Some(run) = last_run %}
    <dl class="details">
      <dt>Последний запуск</dt>
      <dd class="row">
        {{ run.started_at|date_time }}
        {% if run.failure.is_some() %}{{ ui::badge("Ошибка", "error") }}{% else %}{{ ui::badge("Успешно", "success") }}{% endif %}
      </dd>
      {% if run.failure.is_some() %}
        <dt>Последний успешный запуск</dt>
        <dd>{% if let Some(time) = run.last_succeeded_at %}{{ time|date_time }}{% else %}Ещё не было{% endif %}</dd>
      {% else %}
        <dt>Записи</dt>
        <dd>
          {% if run.added_count > 0 %}<div>Добавлено: {{ run.added_count|number }}</div>{% endif %}
          {% if run.changed_count > 0 %}<div>Изменено: {{ run.changed_count|number }}</div>{% endif %}
          {% if run.withdrawn_count > 0 %}<div>Удалено: {{ run.withdrawn_count|number }}</div>{% endif %}
          {% if run.unchanged_count > 0 %}<div>Без изменений: {{ run.unchanged_count|number }}</div>{% endif %}
          {% if run.skipped_count > 0 %}<div>Ведутся вручную: {{ run.skipped_count|number }}</div>{% endif %}
        </dd>
      {% endif %}
    </dl>
    {% if let Some(failure) = run.failure %}
      {% call ui::notice("error") %}{{ failure }}{% endcall %}
    {% endif %}
  {% endif %}

  {% if has_offers_source %}
    <form method="post" action="/back-office/imports/daily-refresh?kind={{ kind.as_str() }}">
      <button class="button button-tonal">{{ ui::icon("refresh") }}Обновить сейчас</button>
    </form>
  {% endif %}
</aside>
