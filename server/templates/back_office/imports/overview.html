{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}

{% block title %}Импорт{% endblock %}
{% block subtitle %}Сначала вы увидите, что изменится, и только потом подтвердите.{% endblock %}

{% block content %}
<div class="toolbar">
  <nav class="chips" aria-label="Что импортировать">
    {{ ui::filter_chip("kind", "", "Фид застройщика") }}
    {{ ui::filter_chip("kind", "lookups", "Статусы документов") }}
    {{ ui::filter_chip("kind", "offers", "Предложения банков") }}
  </nav>
</div>

<div class="columns">
  <div class="stack">
    <form class="card stack" method="post" enctype="multipart/form-data" data-max-file-megabytes="{{ crate::imports::MAX_FILE_MEGABYTES }}">
      <h2>Загрузка файла</h2>
      {% if form.has_errors() %}
        {% call ui::notice("error") %}Файл {{ form.get_value("file") }} не принят, данные не изменились.{% endcall %}
      {% endif %}
      {% if kind == ImportKind::Feed %}
        {{ fields::file(form, "file", "Фид", ".xml", hint="XML в формате Яндекс Недвижимости, ЦИАН или Домклик, до 100 МБ") }}
        {% call fields::field(form, "feedName", "Название фида", "Необязательно: знакомый фид мы узнаем по его новостройкам. Те из них, которых нет в новом файле, будут сняты с публикации.") %}
          <div class="input-group">
            <input {{ fields::control_attributes(form, "feedName") }} value="{{ form.get_value("feedName") }}" list="feed-names" autocomplete="off">
          </div>
          <datalist id="feed-names">
            {% for feed in feeds %}<option value="{{ feed.name }}"></option>{% endfor %}
          </datalist>
        {% endcall %}
      {% else %}
        {{ fields::file(form, "file", "Таблица", ".xlsx,.csv,.tsv,.txt", hint="XLSX или CSV, до 100 МБ и 1 000 000 строк") }}
      {% endif %}
      <div class="row">
        <button class="button button-primary">{{ ui::icon("upload") }}Проверить файл</button>
      </div>
    </form>

    {% if row_errors.count > 0 %}
      {% include "back_office/imports/row_errors.html" %}
    {% endif %}
    {% if let Some(columns) = kind.get_columns() %}
      {% include "back_office/imports/columns.html" %}
    {% else %}
      {% include "back_office/imports/feeds.html" %}
    {% endif %}
  </div>

  {% include "back_office/imports/daily_refresh.html" %}
</div>
{% endblock %}
