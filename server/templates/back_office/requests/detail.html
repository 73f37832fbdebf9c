{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}

{% block back %}{{ ui::back_link("/back-office/requests", "Обращения") }}{% endblock %}

{% block title %}Обращение №&nbsp;{{ request.number }}{% endblock %}

{% block status %}
  {{ ui::badge(labels::get_state_label(request.state), labels::get_state_intent(request.state)) }}
  {% if request.awaiting_since.is_some() %}{{ ui::badge("Ждёт ответа", "warning") }}{% endif %}
{% endblock %}

{% block subtitle %}{{ request.request_type.get_label() }} · {{ request.created_at|date_time }}{% endblock %}

{% block actions %}
  {% if request.erased_at.is_none() %}{% include "back_office/requests/transitions.html" %}{% endif %}
{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    {% if request.erased_at.is_some() %}
      {{ ui::empty_state("shield", "Персональные данные удалены", "Имя, телефон, переписка и файлы стёрты. В приложении это обращение больше не показывается.") }}
    {% else %}
      {% include "back_office/requests/conversation.html" %}
      {% include "back_office/requests/reply_form.html" %}
    {% endif %}
  </div>

  <aside class="stack">
    {% if request.erased_at.is_none() %}
      <section class="card stack">
        <h2>Заявитель</h2>
        <dl class="details">
          <dt>Имя</dt>
          <dd>{{ request.name }}</dd>
          <dt>Телефон</dt>
          <dd><a class="nowrap" href="tel:+{{ request.phone }}">{{ request.phone|phone }}</a></dd>
          {% if let Some(property_name) = request.property_name %}
            <dt>Новостройка</dt>
            <dd>
              {% if let Some(property_id) = request.property_id %}
                <a href="/back-office/properties/{{ property_id }}/edit">{{ property_name }}</a>
              {% else %}{{ property_name }}{% endif %}
            </dd>
          {% endif %}
          <dt>Согласие на обработку данных</dt>
          <dd>{% if let Some(consented_at) = request.consented_at %}{{ consented_at|date }}{% else %}Не зафиксировано{% endif %}</dd>
          {% if !related_numbers.is_empty() %}
            <dt>Другие обращения с этим телефоном</dt>
            <dd>
              {% for number in related_numbers -%}
                <a href="/back-office/requests/{{ number }}">№&nbsp;{{ number }}</a>{% if !loop.last %}, {% endif %}
              {%- endfor %}
            </dd>
          {% endif %}
        </dl>
      </section>

      <form class="card" method="post" action="{{ path }}/assignee">
        {% call fields::field(form, "assigneeId", "Ответственный") %}
          <select id="assigneeId" name="assigneeId" autocomplete="off" data-submit-on-change>
            <option value="">Не назначен</option>
            {% for (id, name) in assignees %}
              <option value="{{ id }}"{% if form.has_value("assigneeId", id) %} selected{% endif %}>{{ name }}</option>
            {% endfor %}
          </select>
        {% endcall %}
      </form>
    {% endif %}

    {% include "back_office/requests/history.html" %}

    {% if request.erased_at.is_none() %}
      {{ ui::dialog_button("erase", "Удалить персональные данные", class="button-danger", icon="trash") }}
      {{ ui::confirm_dialog("erase", "{}/erase"|format(path), "Удалить персональные данные?", "Имя, телефон, переписка и файлы будут стёрты без возможности восстановления, а обращение исчезнет из приложения. Останутся номер, тема и история статусов.", "Удалить навсегда") }}
    {% endif %}
  </aside>
</div>
{% endblock %}
