{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}{% if kind == LookupKind::Agreement %}Договор ЦЖЗ{% else %}Выдача свидетельства{% endif %}{% endblock %}
{% block back %}{{ ui::back_link("/back-office/lookups", "Статусы документов") }}{% endblock %}
{% block subtitle %}
  {%- if let Some(lookup) = stored -%}
    {% if kind == LookupKind::Agreement %}Свидетельство{% else %}Участник{% endif %} №&nbsp;{{ lookup.format_number() }} · обновлено {{ lookup.updated_at|date }}
  {%- else -%}
    Новая запись
  {%- endif -%}
{% endblock %}

{% block content %}
{% call editor::record_form(form, class="narrow") %}
  <section class="card stack">
    <div class="field-grid">
      {% if stored.is_none() && kind == LookupKind::Agreement %}
        {{ fields::text(form, "number", "Номер свидетельства", hint="От 6 до 20 цифр, букв и дефисов") }}
      {% else if stored.is_none() %}
        {{ fields::text(form, "number", "Регистрационный номер участника НИС", inputmode="numeric", hint="От 6 до 20 цифр") }}
      {% endif %}
      {{ fields::select(form, "state", "Статус", self.list_states()) }}
    </div>
    {{ fields::textarea(form, "note", "Примечание", rows=3) }}
    {% call ui::notice("warning") %}
      <strong>Примечание увидит любой, кто введёт этот номер.</strong>
      Не указывайте имена, телефоны, номер части и место службы.
    {% endcall %}
  </section>
  {{ editor::action_bar(stored.is_some()) }}
{% endcall %}
{% if let Some(lookup) = stored %}
  {{ ui::confirm_dialog("delete", lookup.get_url("delete"), "Удалить запись?", "Приложение будет отвечать, что этот номер не найден.", "Удалить") }}
{% endif %}
{% endblock %}
