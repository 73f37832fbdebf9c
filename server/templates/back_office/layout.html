{%- import "back_office/macros/ui.html" as ui -%}

{%- macro section_link(section, icon_name, label, count=0) -%}
<a href="/back-office/{{ section }}"{% if layout.url.is_in_section(section) %} aria-current="page"{% endif %}>
  {{- ui::icon(icon_name) }}{{ label -}}
  {% if count > 0 %}<span class="count" title="Ждут ответа">{% if count > 99 %}99+{% else %}{{ count }}{% endif %}</span>{% endif %}
</a>
{%- endmacro -%}

<!doctype html>
<html lang="ru">
<head>
  {% include "back_office/head.html" %}
</head>
<body class="shell">
  <a class="skip-link button button-primary" href="#content">К содержимому</a>
  <header class="sidebar">
    {% include "back_office/brand.html" %}
    <nav aria-label="Разделы">
      {{ section_link("requests", "chat", "Обращения", layout.awaiting_request_count) }}
      {{ section_link("lookups", "document", "Статусы документов") }}
      <hr>
      {{ section_link("properties", "building", "Новостройки") }}
      {{ section_link("offers", "card", "Предложения банков") }}
      {{ section_link("news", "news", "Новости") }}
      {{ section_link("imports", "upload", "Импорт") }}
      <hr>
      {{ section_link("scheme-params", "calculator", "Параметры НИС") }}
      {{ section_link("regions", "location", "Регионы") }}
      {{ section_link("association", "shield", "Ассоциация") }}
    </nav>
    <form class="account" method="post" action="/back-office/sign-out">
      <span class="avatar" aria-hidden="true">{{ layout.specialist.get_initials() }}</span>
      <span class="account-name">{{ layout.specialist.name }}</span>
      <button class="icon-button" aria-label="Выйти" title="Выйти">{{ ui::icon("sign-out") }}</button>
    </form>
  </header>
  <main id="content" class="page stack">
    <header class="page-header">
      <div class="page-back">{% block back %}{% endblock %}</div>
      <div class="page-heading">
        <div class="row"><h1>{% block title %}{% endblock %}</h1>{% block status %}{% endblock %}</div>
        <p class="page-subtitle">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="row page-actions">{% block actions %}{% endblock %}</div>
    </header>
    {% if let Some(flash) = layout.flash %}
      {% if flash.is_error %}
        {% call ui::notice("error") %}{{ flash.message }}{% endcall %}
      {% else %}
        <p class="toast" role="status">{{ ui::icon("success") }}{{ flash.message }}</p>
      {% endif %}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
